import { Refusal } from './model/errors';
import { email } from './model/fields';

const address = email();

/**
 * The addresses in whatever was pasted: a list, a spreadsheet's columns, or a mail's "Name <address>" lines.
 * Words without an @ are taken for names; a broken address is refused by name.
 */
export function findAddresses(pasted: string): string[] {
  const words = pasted.split(/[\s,;<>()"]+|mailto:/i).filter((word) => word.includes('@'));
  const addresses = words.map((word) => word.replace(/^'|['.]$/g, '').toLowerCase());
  const broken = addresses.find((word) => !address.isValidSync(word));
  if (broken) throw new Refusal('invalid', `"${broken}" is not a complete address`, 'emails');
  if (addresses.length === 0) throw new Refusal('invalid', 'Give at least one e-mail address', 'emails');
  return [...new Set(addresses)];
}
