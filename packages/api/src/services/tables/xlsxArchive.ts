import { StringDecoder } from 'node:string_decoder';
import { setImmediate } from 'node:timers/promises';
import { zipSync } from 'fflate';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { createLimitError, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, MAX_ROW_NUMBER, MAX_UNPACKED_BYTES } from './limits.js';

const MAX_ENTRY_COUNT = 2000;
const MAX_CELL_COUNT = 10_000_000;
const CHUNK_BYTES = 256 * 1024;
const XML_ENTRY_NAME = /\.(xml|rels)$/;

/** Counts the decompressed bytes, since the sizes that a zip file declares can be false. */
async function unpackXmlEntries(file: Buffer): Promise<Map<string, Buffer>> {
    const archive = await yauzl.fromBufferPromise(file, { validateEntrySizes: false });
    if (archive.entryCount > MAX_ENTRY_COUNT) throw createLimitError('sheet_size');

    const entries = new Map<string, Buffer>();
    let byteCount = 0;
    for await (const entry of archive.eachEntry()) {
        if (byteCount + entry.uncompressedSize > MAX_UNPACKED_BYTES) throw createLimitError('unpacked_size');
        const chunks: Buffer[] = [];
        for await (const chunk of await archive.openReadStreamPromise(entry)) {
            byteCount += chunk.length;
            if (byteCount > MAX_UNPACKED_BYTES) throw createLimitError('unpacked_size');
            chunks.push(chunk);
        }
        if (XML_ENTRY_NAME.test(entry.fileName)) entries.set(entry.fileName, Buffer.concat(chunks));
    }
    return entries;
}

function getLocalName(qualifiedName: string): string {
    return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** The extent of the cells that hold values. read-excel-file allocates this whole rectangle, however few they are. */
class SheetExtent {
    private rowNumber = 0;
    private columnNumber = 0;
    private lastFilledRowNumber = 0;
    private lastFilledColumnNumber = 0;
    private filledRowCount = 0;

    get cellCount(): number {
        return this.lastFilledRowNumber * this.lastFilledColumnNumber;
    }

    /** `reference` is the `r` attribute of a row ("12") or a cell ("AB12"). */
    moveTo(reference: string): void {
        const match = /^([A-Z]{0,3})(\d+)$/.exec(reference);
        if (!match || Number(match[2]) > MAX_ROW_NUMBER) throw createLimitError('sheet_size');
        const [, letters = '', digits] = match;
        this.rowNumber = Math.max(this.rowNumber, Number(digits));
        this.columnNumber = [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
    }

    addValue(): void {
        if (this.rowNumber > this.lastFilledRowNumber) this.filledRowCount += 1;
        if (this.filledRowCount > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createLimitError('row_count');
        this.lastFilledRowNumber = this.rowNumber;
        this.lastFilledColumnNumber = Math.max(this.lastFilledColumnNumber, this.columnNumber);
    }
}

/** Returns 0 for XML that is not a worksheet. */
async function countSheetCells(xml: Buffer): Promise<number> {
    if (!xml.includes('sheetData')) return 0;
    const extent = new SheetExtent();
    const parser = new SaxesParser({ position: false });
    let tagName = '';
    parser.on('opentagstart', (tag) => {
        tagName = getLocalName(tag.name);
        if (tagName === 'v' || tagName === 'is') extent.addValue();
    });
    parser.on('attribute', ({ name, value }) => {
        if ((tagName === 'row' || tagName === 'c') && getLocalName(name) === 'r') extent.moveTo(value);
    });

    const decoder = new StringDecoder();
    for (let offset = 0; offset < xml.length; offset += CHUNK_BYTES) {
        parser.write(decoder.write(xml.subarray(offset, offset + CHUNK_BYTES)));
        await setImmediate();
    }
    return extent.cellCount;
}

/**
 * read-excel-file has no size limits, so it is given a new archive of only the entries measured here.
 * Throws `payload_too_large` for a workbook past the limits.
 */
export async function repackWithinLimits(file: Buffer): Promise<Blob> {
    const entries = await unpackXmlEntries(file);
    let cellCount = 0;
    for (const xml of entries.values()) {
        cellCount += await countSheetCells(xml);
        if (cellCount > MAX_CELL_COUNT) throw createLimitError('sheet_size');
    }
    return new Blob([zipSync(Object.fromEntries(entries), { level: 0 })]);
}
