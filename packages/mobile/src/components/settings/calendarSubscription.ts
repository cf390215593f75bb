import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform, Share } from 'react-native';

const GOOGLE_CALENDAR_URL = 'https://calendar.google.com/calendar/u/0/r';

export async function openCalendarSubscription(feedUrl: string): Promise<void> {
    const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
    if (Platform.OS !== 'android') {
        await Linking.openURL(webcalUrl);
        return;
    }
    // Android has no webcal handler. Google Calendar subscribes only on its website, and its app would intercept a plain link.
    await WebBrowser.openBrowserAsync(`${GOOGLE_CALENDAR_URL}?cid=${encodeURIComponent(webcalUrl)}`);
}

export async function shareCalendarLink(feedUrl: string): Promise<void> {
    await Share.share({ message: feedUrl });
}
