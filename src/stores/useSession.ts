import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { SessionState } from '../services/session/sessionService';
import type { Member } from '../types/session';
import { useAppContext } from './useAppContext';

export const MemberContext = createContext<Member | null>(null);

export function useSession(): SessionState {
  return useStore(useAppContext().session.store);
}

/** The signed-in member, for screens that are mounted only while somebody is signed in. */
export function useMember(): Member {
  const member = useContext(MemberContext);
  if (!member) throw new Error('useMember requires a signed-in member');
  return member;
}
