import { usePlatform } from '../../context/platform';

/** Opens the composer. Where there is none, it copies the message and answers false. */
export function useTextCustomer(): (
  phone: string,
  message: string,
) => Promise<boolean> {
  const { sharing } = usePlatform().devices;
  return async (phone, message) => {
    const opened = await sharing.composeText(phone, message).catch(() => false);
    if (!opened) sharing.copy(message);
    return opened;
  };
}
