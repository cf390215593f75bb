import type { MailMessage } from '../../context.js';

const NAVY = '#0B1F3A';
const AMBER = '#F5A623';
const MUTED = '#55627A';
const BORDER = '#DDE3EC';
const BACKGROUND = '#F3F5F9';
const FONT_FAMILY = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TABLE_ATTRIBUTES = 'width="100%" cellpadding="0" cellspacing="0"';
const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export interface AmountRow {
    label: string;
    amount: string;
    isTotal?: boolean;
}

export type MailBlock =
    | { type: 'paragraph'; text: string }
    | { type: 'code'; code: string }
    | { type: 'list'; items: string[] }
    | { type: 'amounts'; rows: AmountRow[] };

/** Every string is plain text; the layout escapes it. */
interface MailContent {
    subject: string;
    heading: string;
    blocks: MailBlock[];
    /** Tells the recipient why they got the message. */
    footer: string;
}

function escapeHtml(text: string): string {
    return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
}

function renderTextBlock(block: MailBlock): string {
    switch (block.type) {
        case 'paragraph':
            return block.text;
        case 'code':
            return block.code;
        case 'list':
            return block.items.map((item) => `- ${item}`).join('\n');
        case 'amounts':
            return block.rows.map((row) => `${row.label}: ${row.amount}`).join('\n');
    }
}

function renderListItem(item: string): string {
    return `<li style="padding:10px 0;border-top:1px solid ${BORDER}">${escapeHtml(item)}</li>`;
}

function renderAmountRow({ label, amount, isTotal }: AmountRow): string {
    const style = `padding:10px 0;border-top:${isTotal ? `2px solid ${NAVY};font-weight:700` : `1px solid ${BORDER}`}`;
    return `<tr>
<td style="${style}">${escapeHtml(label)}</td>
<td align="right" style="${style};padding-left:16px;white-space:nowrap">${escapeHtml(amount)}</td>
</tr>`;
}

function renderHtmlBlock(block: MailBlock): string {
    switch (block.type) {
        case 'paragraph':
            return `<p style="margin:0 0 16px">${escapeHtml(block.text)}</p>`;
        case 'code': {
            const font = 'font-size:34px;font-weight:700;letter-spacing:8px;text-align:center';
            return `<p style="margin:0 0 16px;padding:16px;border-radius:8px;background:${BACKGROUND};${font}">${escapeHtml(block.code)}</p>`;
        }
        case 'list':
            return `<ul style="margin:0 0 16px;padding:0;list-style:none">${block.items.map(renderListItem).join('\n')}</ul>`;
        case 'amounts':
            return `<table ${TABLE_ATTRIBUTES} style="margin:0 0 16px">${block.rows.map(renderAmountRow).join('\n')}</table>`;
    }
}

// Mail clients ignore style sheets and most layout properties, hence tables and inline styles.
function renderHtml({ subject, heading, blocks, footer }: MailContent): string {
    return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${BACKGROUND}">
<table role="presentation" align="center" ${TABLE_ATTRIBUTES} style="max-width:560px;font:16px/1.5 ${FONT_FAMILY};color:${NAVY}">
<tr><td style="padding:18px 24px;border-radius:12px 12px 0 0;border-bottom:4px solid ${AMBER};background:${NAVY}">
<strong style="font-size:20px;color:#FFFFFF">Whistlebook</strong>
</td></tr>
<tr><td style="padding:24px 24px 8px;border-radius:0 0 12px 12px;background:#FFFFFF;word-break:break-word">
<h1 style="margin:0 0 16px;font-size:22px;line-height:1.3">${escapeHtml(heading)}</h1>
${blocks.map(renderHtmlBlock).join('\n')}
</td></tr>
<tr><td style="padding:16px 24px;font-size:13px;color:${MUTED}">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
}

/** Renders `content` as the text and HTML parts of one message. */
export function createMail(to: string, content: MailContent): MailMessage {
    const paragraphs = [content.heading, ...content.blocks.map(renderTextBlock), `-- \n${content.footer}`];
    return {
        to,
        subject: content.subject.replace(/\s+/g, ' '),
        text: `${paragraphs.join('\n\n')}\n`,
        html: renderHtml(content),
    };
}
