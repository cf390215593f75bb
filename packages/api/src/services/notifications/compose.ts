import type { MailMessage, PushMessage, PushTarget } from '../../context.js';
import { sumBy } from '../../utils/collections.js';
import { formatCount, formatMoney } from '../../utils/format.js';
import type { Organization } from '../access.service.js';
import { createMail, type MailBlock } from '../mail/layout.js';
import type { Notice } from './notices.js';
import { createStubBlocks } from './stubBlocks.js';

const MAX_PUSH_LINE_COUNT = 3;
const MAX_MAIL_LINE_COUNT = 100;
// A push payload holds 4,096 bytes, and a character takes up to 6 in JSON.
const MAX_PUSH_BODY_LENGTH = 500;

/** The title and the screen of a message that holds several notices of one type. */
const SUMMARY_BY_TYPE: Record<Notice['type'], { label: string; screen: PushTarget['screen'] }> = {
    assigned: { label: 'new games to answer', screen: 'review' },
    unassigned: { label: 'games taken off your schedule', screen: 'schedule' },
    game_changed: { label: 'games changed', screen: 'schedule' },
    game_canceled: { label: 'games canceled', screen: 'schedule' },
    assignment_declined: { label: 'assignments declined', screen: 'dashboard' },
    official_left: { label: 'slots are open again', screen: 'dashboard' },
    confirmation_requested: { label: 'games to confirm for pay', screen: 'review' },
    game_payable: { label: 'games completed', screen: 'pay' },
    stub_issued: { label: 'new pay stubs', screen: 'pay' },
    answer_reminder: { label: 'games still need your answer', screen: 'review' },
    game_reminder: { label: 'games coming up', screen: 'schedule' },
    flag_reminder: { label: 'games still need officials', screen: 'dashboard' },
};

export interface Notification {
    title: string;
    lines: string[];
    target: PushTarget;
    notices: Notice[];
}

function formatSummaryTitle(type: Notice['type'], notices: Notice[], currency: string): string {
    const title = `${notices.length.toLocaleString('en-US')} ${SUMMARY_BY_TYPE[type].label}`;
    const earnedCents = type === 'game_payable' ? sumBy(notices, (notice) => notice.earnedCents ?? 0) : 0;
    return earnedCents > 0 ? `${title}: you earned ${formatMoney(earnedCents, currency)}` : title;
}

/** Merges `notices` into one notification. Returns undefined if there are none. */
export function composeNotification(notices: Notice[], organization: Organization): Notification | undefined {
    const [first] = notices;
    if (!first) return undefined;
    if (notices.length === 1) return { title: first.title, lines: [first.body], target: first.target, notices };

    const hasOneType = notices.every((notice) => notice.type === first.type);
    if (hasOneType) {
        return {
            title: formatSummaryTitle(first.type, notices, organization.currency),
            lines: notices.map((notice) => notice.body),
            target: { screen: SUMMARY_BY_TYPE[first.type].screen, org_id: organization.id },
            notices,
        };
    }
    const isForAssigner = notices.every((notice) => notice.target.screen === 'game');
    return {
        title: formatCount(notices.length, 'schedule update'),
        lines: notices.map((notice) => `${notice.title} – ${notice.body}`),
        target: { screen: isForAssigner ? 'dashboard' : 'schedule', org_id: organization.id },
        notices,
    };
}

function limitLines(lines: string[], maxLineCount: number): string[] {
    const omittedCount = lines.length - maxLineCount;
    return omittedCount > 0 ? [...lines.slice(0, maxLineCount), `And ${omittedCount.toLocaleString('en-US')} more.`] : lines;
}

export function createPushMessage({ title, lines, target }: Notification): PushMessage {
    const characters = [...limitLines(lines, MAX_PUSH_LINE_COUNT).join('\n')];
    const ellipsis = characters.length > MAX_PUSH_BODY_LENGTH ? '…' : '';
    return { title, body: characters.slice(0, MAX_PUSH_BODY_LENGTH).join('') + ellipsis, target };
}

export function createNotificationMail(to: string, notification: Notification, organization: Organization): MailMessage {
    const { title, lines, notices } = notification;
    const stubs = notices.flatMap((notice) => notice.stub ?? []);
    const summary: MailBlock =
        lines.length === 1
            ? { type: 'paragraph', text: lines.join('') }
            : { type: 'list', items: limitLines(lines, MAX_MAIL_LINE_COUNT) };
    const footer =
        stubs.length > 0
            ? 'Pay stubs are always e-mailed, so that you have a copy for your records.'
            : 'Open the app for details. You can turn these messages off in its Settings.';
    return createMail(to, {
        subject: `${title} – ${organization.name}`,
        heading: title,
        blocks: [summary, ...stubs.flatMap(createStubBlocks)],
        footer: `Sent by Whistlebook for ${organization.name}. ${footer}`,
    });
}
