import { EVERYONE } from '../../utils/access/audience';
import { NO_CATEGORY } from '../../utils/contacts/directory';
import type { SectionRules } from '../sections/SectionRules';

export const contactRules: SectionRules<'contacts'> = {
  defaults: () => ({
    company: null,
    function: null,
    phone: null,
    whatsapp: null,
    email: null,
    note: null,
    ...EVERYONE,
  }),
  settle: (contact) => ({ ...contact, category: contact.category || NO_CATEGORY }),
};
