import { lightTheme } from '../../styles/theme';

const { header, accent, text, secondaryText, divider, outline } = lightTheme.colors;

// Printers drop background colors, so the design uses only text and rules.
export const STUB_PDF_STYLES = `
@page { margin: 48pt; }
* { box-sizing: border-box; }
body { margin: 0; color: ${text}; font: 12px/16px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: anywhere; }
section + section { page-break-before: always; }
header { display: flex; justify-content: space-between; gap: 24px; padding-bottom: 12px; border-bottom: 3px solid ${accent}; }
h1, h2 { margin: 0; color: ${header}; font-size: 20px; line-height: 26px; }
h2 { white-space: nowrap; }
dl { display: flex; gap: 24px; margin: 16px 0; }
dl div { flex: 1; }
dt, th { color: ${secondaryText}; font-size: 10px; font-weight: 600; letter-spacing: 0.5px; text-transform: uppercase; }
dd { margin: 2px 0 0; font-size: 14px; line-height: 18px; font-weight: 600; }
.summary { padding: 12px 16px; border: 1px solid ${outline}; border-radius: 8px; }
.summary div:last-child dd { color: ${header}; font-size: 18px; }
table { width: 100%; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { padding: 6px 12px 6px 0; text-align: left; vertical-align: top; border-bottom: 1px solid ${divider}; }
th { border-bottom: 1px solid ${header}; }
.date { width: 96px; white-space: nowrap; }
.role { width: 130px; }
.kind { width: 80px; white-space: nowrap; }
.amount { width: 100px; padding-right: 0; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.totals { width: 280px; margin: 12px 0 0 auto; page-break-inside: avoid; }
.totals tr:last-child td { border-top: 2px solid ${header}; border-bottom: 0; font-size: 15px; font-weight: 700; }
.note { display: flex; justify-content: space-between; gap: 24px; margin: 12px 0; color: ${secondaryText}; font-size: 10px; }
.note span:last-child { white-space: nowrap; }
`;
