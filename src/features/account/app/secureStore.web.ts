// Browsers have no keychain. The page runs no script but ours, which its content security policy enforces.
const KEY = 'newsvocab';

export const readSecurely = async (): Promise<string | null> => localStorage.getItem(KEY);

export const writeSecurely = async (text: string): Promise<void> => localStorage.setItem(KEY, text);
