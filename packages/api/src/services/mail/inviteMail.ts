import type { MailMessage } from '../../context.js';
import type { MemberRole } from '../../db/schema.generated.js';
import { createMail } from './layout.js';

const DESCRIPTION_BY_ROLE: Record<MemberRole, string> = {
    official: 'You’ll see your games and your crew, answer assignments and get your pay stubs. It’s free for officials.',
    assigner: 'You’ll schedule games, assign crews and issue pay stubs.',
};

interface Invite {
    organizationName: string;
    inviterName: string;
    role: MemberRole;
}

export function createInviteMail(to: string, { organizationName, inviterName, role }: Invite): MailMessage {
    return createMail(to, {
        subject: `${organizationName} invited you to Whistlebook`,
        heading: `Join ${organizationName}`,
        blocks: [
            { type: 'paragraph', text: `${inviterName} invited you to join ${organizationName} as an ${role}.` },
            { type: 'paragraph', text: DESCRIPTION_BY_ROLE[role] },
            {
                type: 'list',
                items: ['Get the Whistlebook app on your phone.', `Sign in with ${to}.`, 'Tap Accept on the invite.'],
            },
        ],
        footer: 'If you weren’t expecting this invite, you can ignore it. You won’t be added unless you accept.',
    });
}
