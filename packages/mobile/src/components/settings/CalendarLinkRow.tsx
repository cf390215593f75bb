import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { AppText, Button, ButtonRow, Card, ListRow, Notice, Sheet } from '../common';
import { openCalendarSubscription, shareCalendarLink } from './calendarSubscription';
import { type CalendarLink, useCalendarLink } from './useCalendarLink';

const ANDROID_HINT =
    'This opens Google Calendar’s website. If it doesn’t offer to add the calendar, share the link to a computer and add it there with “From URL”.';

function NewLinkActions({ url }: { url: string }): ReactElement {
    const showToast = useToast();
    const openCalendar = (): Promise<void> =>
        openCalendarSubscription(url).catch(() => showToast('No calendar app could open the link. Share it instead.'));
    const shareLink = (): Promise<void> => shareCalendarLink(url).catch(() => showToast('The link couldn’t be shared.'));
    return (
        <>
            <Card>
                <AppText variant="secondary" selectable>
                    {url}
                </AppText>
            </Card>
            <Button icon="calendar-plus" label="Add to calendar" onPress={openCalendar} />
            {Platform.OS === 'android' && <AppText variant="secondary">{ANDROID_HINT}</AppText>}
            <Button variant="outlined" icon="share-variant-outline" label="Share link" onPress={shareLink} />
        </>
    );
}

function ActiveLinkActions({ link }: { link: CalendarLink }): ReactElement {
    return (
        <>
            {link.url ? (
                <NewLinkActions url={link.url} />
            ) : (
                <Notice
                    tone="success"
                    message="Your link is on. It’s shown only when it is made, so replace it to add it somewhere new."
                />
            )}
            <ButtonRow>
                <Button variant="text" label="Replace link" loading={link.isCreating} onPress={link.replaceLink} />
                <Button variant="dangerText" label="Turn off link" loading={link.isDeleting} onPress={link.deleteLink} />
            </ButtonRow>
        </>
    );
}

export function CalendarLinkRow({ isOn }: { isOn: boolean }): ReactElement {
    const link = useCalendarLink();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="calendar-sync-outline"
                title="Calendar link"
                subtitle={isOn ? 'On' : 'Off'}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <Sheet title="Calendar link" onClose={() => setIsSheetOpen(false)}>
                    <AppText color="secondaryText">
                        Keeps your games up to date in your phone’s calendar. Anyone with the link sees your games, but never your
                        pay or your crew.
                    </AppText>
                    {isOn ? (
                        <ActiveLinkActions link={link} />
                    ) : (
                        <Button label="Turn on link" loading={link.isCreating} onPress={link.createLink} />
                    )}
                </Sheet>
            )}
        </>
    );
}
