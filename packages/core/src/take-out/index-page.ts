// The archive's index.html. It has no script and loads nothing from the network.
import { getOrCreate } from '../collections';
import { toLocalTime } from '../days';
import { type Html, html } from '../html';
import type { Omission } from '../imports';
import { checklistTickKind } from '../kinds/checklist';
import { findKind } from '../kinds/registry';
import { type ArchivedFile, type ArchivedRecord, type ArchivedVersion, RECORDS_PATH } from './format';
import { type PageContext, renderFields } from './index-fields';
import type { VaultSnapshot } from './snapshot';
import { getKindLabel } from './summary';

export const INDEX_PATH = 'index.html';

const PAGE_HEAD = `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src 'self' file:; media-src 'self' file:">
<title>Family Vault archive</title>
<style>
:root { color-scheme: light dark; --page: #f6f1e4; --card: #fffdf7; --text: #27301f; --muted: #565f4c; --link: #41622c }
@media (prefers-color-scheme: dark) { :root { --page: #171b13; --card: #22281c; --text: #f0eddf; --muted: #b3b9a3; --link: #b5d48c } }
body { font: 17px/1.5 system-ui, sans-serif; max-width: 46em; margin: 2em auto; padding: 0 1em; background: var(--page); color: var(--text); overflow-wrap: anywhere }
a { color: var(--link) }
h2 { margin-top: 2em }
h3, h4 { margin: 0 }
article { background: var(--card); border-radius: 22px; padding: 1em 1.25em; margin: 1em 0 }
article article { border-left: 3px solid var(--page); border-radius: 0; padding: 0 0 0 1em }
dl { display: grid; grid-template-columns: minmax(4em, 1fr) 3fr; gap: .25em 1em; margin: .5em 0 }
dd, dd dl { margin: 0 }
dt, small { color: var(--muted) }
span { white-space: pre-wrap }
@media (max-width: 36em) { dl { display: block } dd { margin-bottom: .5em } }
img, audio { display: block; max-width: 100%; max-height: 20em }
</style>
`;

interface IndexContext extends PageContext {
  childrenByParentId: ReadonlyMap<string, readonly ArchivedRecord[]>;
  doneItemIds: ReadonlySet<unknown>;
  missingPaths: ReadonlySet<string>;
}

function getTitle({ kind, data }: ArchivedRecord): string {
  return findKind(kind)?.getTitle(data) ?? kind;
}

function groupRecords(records: readonly ArchivedRecord[], getKey: (record: ArchivedRecord) => string) {
  const groups = new Map<string, ArchivedRecord[]>();
  for (const record of records) getOrCreate(groups, getKey(record), () => []).push(record);
  return groups;
}

/** An item's latest tick counts. */
function collectDoneItemIds(records: readonly ArchivedRecord[]): Set<unknown> {
  const ticks = records.filter(({ kind }) => kind === checklistTickKind.name).sort((a, b) => a.updatedAt - b.updatedAt);
  const itemIds = new Set<unknown>();
  for (const { data } of ticks) {
    if (data.isDone) itemIds.add(data.itemId);
    else itemIds.delete(data.itemId);
  }
  return itemIds;
}

function renderFile({ missingPaths }: IndexContext, { name, mimeType, path }: ArchivedFile): Html {
  if (missingPaths.has(path)) return html`<p>${name} <strong>(missing from this archive)</strong></p>`;
  const url = path.split('/').map(encodeURIComponent).join('/');
  const image = mimeType.startsWith('image/') ? html`<img src="${url}" alt="" loading="lazy" />` : '';
  const audio = mimeType.startsWith('audio/') ? html`<audio src="${url}" controls preload="none"></audio>` : '';
  return html`<p>${image}${audio}<a href="${url}">${name}</a></p>`;
}

function renderVersion(
  context: IndexContext,
  { authorId, updatedAt, data, files }: ArchivedVersion,
  title: string,
): Html {
  const getName = (id: string) => context.titlesById.get(id) ?? 'Family member';
  const author =
    typeof data.originalAuthorId === 'string'
      ? `${getName(data.originalAuthorId)} (brought in by ${getName(authorId)})`
      : getName(authorId);
  const isHeading = (name: string) => ['title', 'name', 'text'].includes(name) && data[name] === title;
  const fields = Object.fromEntries(Object.entries(data).filter(([name]) => !isHeading(name)));
  return html`<small>${author} · ${context.formatTime(updatedAt)}</small> ${renderFields(context, fields)}
    ${files.map((file) => renderFile(context, file))}`;
}

function renderRecord(context: IndexContext, record: ArchivedRecord): Html {
  const title = getTitle(record);
  const heading = context.doneItemIds.has(record.id) ? `${title} (done)` : title;
  const conflicts = record.conflicts.map(
    (version) =>
      html`<article>
        <h4>Another version</h4>
        ${renderVersion(context, version, title)}
      </article>`,
  );
  const children = (context.childrenByParentId.get(record.id) ?? []).map((child) => renderRecord(context, child));
  const body = html`${renderVersion(context, record, title)}${conflicts}${children}`;
  return html`<article id="${record.id}">
    ${record.parentId ? html`<h4 dir="auto">${heading}</h4>` : html`<h3 dir="auto">${heading}</h3>`}
    ${
      findKind(record.kind)?.side === 'logins'
        ? html`<details>
            <summary>Reveal</summary>
            ${body}
          </details>`
        : body
    }
  </article>`;
}

function renderList(heading: string, items: Html[]): Html {
  if (items.length === 0) return html``;
  return html`<h2>${heading}</h2>
    <ul>
      ${items.map((item) => html`<li>${item}</li>`)}
    </ul>`;
}

function createContext({ header, records }: VaultSnapshot, { timeZone, missingPaths }: IndexOptions): IndexContext {
  const children = records
    .filter(({ kind, parentId }) => parentId !== null && kind !== checklistTickKind.name)
    .sort((a, b) => Number(a.data.sortIndex ?? 0) - Number(b.data.sortIndex ?? 0))
    .sort((a, b) => a.createdAt - b.createdAt);
  return {
    titlesById: new Map([
      ...header.members.map(({ id, name }) => [id, name] as const),
      ...records.map((record) => [record.id, getTitle(record)] as const),
    ]),
    formatTime: (time) =>
      toLocalTime(time, timeZone)
        .replace('T', ' ')
        .replace(/:\d\d$/, ''),
    childrenByParentId: groupRecords(children, ({ parentId }) => parentId ?? ''),
    doneItemIds: collectDoneItemIds(records),
    missingPaths,
  };
}

interface IndexOptions {
  timeZone: string;
  omissions: readonly Omission[];
  missingPaths: ReadonlySet<string>;
}

/** Yields one record at a time, so that the page is never in memory whole. */
export function* renderIndexPage(snapshot: VaultSnapshot, options: IndexOptions): Generator<string> {
  const { header, records, openFiles } = snapshot;
  const context = createContext(snapshot, options);
  const roots = records.filter(({ parentId }) => parentId === null);
  const sections = [...groupRecords(roots, ({ kind }) => kind)]
    .map(([kind, sectionRecords]) => ({ kind, label: getKindLabel(kind), sectionRecords }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
  const dataFiles = [...openFiles, { path: RECORDS_PATH, description: 'with every item, for programmers' }];

  yield PAGE_HEAD;
  yield html`<h1 dir="auto">${header.familyName}</h1>
    <p>
      Taken out of Family Vault by ${context.titlesById.get(header.exporterId) ?? ''} on
      ${context.formatTime(header.exportedAt)}, without the trash and earlier versions. Anyone who can open this folder
      can read it, so delete it when you have finished.
    </p>
    ${renderList(
      'Left out',
      options.omissions.map(({ item, reason }) => html`<strong>${item}.</strong> ${reason}`),
    )}
    ${renderList(
      'Contents',
      sections.map(
        ({ kind, label, sectionRecords }) => html`<a href="#${kind}">${label}</a> (${String(sectionRecords.length)})`,
      ),
    )}
    ${renderList(
      'For other apps',
      dataFiles.map(({ path, description }) => html`<a href="${path}">${path}</a>, ${description}`),
    )}`.markup;
  for (const { kind, label, sectionRecords } of sections) {
    yield html`<h2 id="${kind}">${label}</h2>`.markup;
    for (const record of sectionRecords) yield renderRecord(context, record).markup;
  }
}
