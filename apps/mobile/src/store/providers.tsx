import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type PropsWithChildren } from 'react';
import type { Account } from '../client/account';
import type { Client } from '../client/create-client';

const ClientContext = createContext<Client | null>(null);
const AccountContext = createContext<Account | null>(null);

export function ClientProvider({ client, children }: PropsWithChildren<{ client: Client }>) {
  return <ClientContext value={client}>{children}</ClientContext>;
}

/** Screens below it keep their account until they unmount, also while signing out. */
export function AccountProvider({ account, children }: PropsWithChildren<{ account: Account }>) {
  return (
    <AccountContext key={account.instanceId} value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient needs a ClientProvider above it');
  return client;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountProvider above it');
  return account;
}
