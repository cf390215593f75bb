import { openURL } from 'expo-linking';
import { createMailUrl } from '../utils/externalLinks';
import { useToast } from './useToast';

/** Opens a new e-mail in the phone's mail app. Without a mail app, a toast shows the addresses. */
export function useComposeMail(): (addresses: string[], subject: string) => void {
    const showToast = useToast();
    return (addresses, subject) => {
        openURL(createMailUrl(addresses, subject)).catch(() =>
            showToast(`No mail app was found. Write to ${addresses.join(' or ')}.`)
        );
    };
}
