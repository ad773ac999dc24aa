import type { User } from '../model/signIn';
import { readSecurely, writeSecurely } from './secureStore';

export interface Credentials {
  user: User;
  token: string;
}

export interface DeviceAccounts {
  signedIn: Credentials | null;
  /** Everyone whose database is on this device, latest first. An ended session leaves its queue here. */
  users: User[];
}

export async function loadDeviceAccounts(): Promise<DeviceAccounts> {
  const kept = await readSecurely();
  return kept ? (JSON.parse(kept) as DeviceAccounts) : { signedIn: null, users: [] };
}

async function update(change: (accounts: DeviceAccounts) => DeviceAccounts): Promise<void> {
  await writeSecurely(JSON.stringify(change(await loadDeviceAccounts())));
}

const without = (users: User[], userId: string): User[] => users.filter(({ id }) => id !== userId);

export const rememberSignIn = ({ user, token }: Credentials): Promise<void> =>
  update(({ users }) => ({ signedIn: { user, token }, users: [user, ...without(users, user.id)] }));

export const forgetToken = (): Promise<void> => update(({ users }) => ({ signedIn: null, users }));

export const forgetUser = (userId: string): Promise<void> =>
  update(({ signedIn, users }) => ({
    signedIn: signedIn?.user.id === userId ? null : signedIn,
    users: without(users, userId),
  }));
