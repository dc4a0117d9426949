import { createContext } from 'react';
import type { Tokens } from '@/theme/createTokens';
import { useRequiredContext } from './useRequiredContext';

export const TokensContext = createContext<Tokens | null>(null);

export function useTokens(): Tokens {
  return useRequiredContext(TokensContext, 'TokensContext');
}
