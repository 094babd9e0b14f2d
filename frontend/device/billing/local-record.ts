import { readSecret, writeSecret } from '../secrets';

const KEY = 'local-store-purchase';

export const readLocalPurchase = (): Promise<string | null> => readSecret(KEY);
export const writeLocalPurchase = (record: string): Promise<void> => writeSecret(KEY, record);
