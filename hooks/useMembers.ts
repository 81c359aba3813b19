import { useMemo } from 'react';
import type { Book } from '../utils/model/book';
import { FORMER_MEMBER, ROLES, type Member } from '../utils/model/people';
import { alphabetically } from '../utils/words';
import { useBook, useRecords } from './useBook';

/** Those who have joined or are invited, by role and then by name. */
export function useMembers(): Member[] {
  const members = useRecords('members');
  return useMemo(
    () =>
      members
        .filter((member) => member.status !== 'removed')
        .sort(
          (a, b) =>
            ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || alphabetically(a.displayName, b.displayName),
        ),
    [members],
  );
}

export interface People {
  memberOf(userId: string | null): Member | undefined;
  nameOf(userId: string | null): string;
}

const directories = new WeakMap<Book['members'], People>();

/** Members by user id, former ones too. Built once per change of the members, so every row can use it. */
export const usePeople = (): People =>
  useBook(({ members }) => {
    let people = directories.get(members);
    if (!people) {
      const byUser = new Map(Object.values(members).map((member) => [member.userId, member]));
      const memberOf = (userId: string | null) => (userId ? byUser.get(userId) : undefined);
      people = { memberOf, nameOf: (userId) => memberOf(userId)?.displayName ?? FORMER_MEMBER };
      directories.set(members, people);
    }
    return people;
  });
