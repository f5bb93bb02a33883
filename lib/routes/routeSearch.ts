import type { MoodEmoji } from '@/lib/attachments/moods';
import type { SqlReader } from '@/lib/database/sqlConnection';
import { selectFirst } from '@/lib/database/statements';
import { yieldToEventLoop } from '@/lib/device/eventLoop';

import {
  buildUpToCondition,
  findPageEnd,
  listRouteSummaries,
  type PageRequest,
  type RouteCondition,
  type RouteSummary,
} from './routeList';
import { foldCaseAndAccents } from './searchText';

const ROUTES_PER_SLICE = 500;
/** The words shown before the one that matched. */
const EXCERPT_LEADING_WORD_COUNT = 4;

export interface SearchQuery {
  text: string;
  emoji: MoodEmoji | null;
}

export interface SearchResult extends RouteSummary {
  /** The description or note in which a word was found, from just before that word. */
  excerpt: string | null;
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

// instr, unlike LIKE, gives % and _ no meaning.
function buildTermCondition(term: string): RouteCondition {
  return {
    sql: `(instr(search_text, ?) OR EXISTS (
      SELECT 1 FROM attachments WHERE route_id = routes.id AND instr(attachments.search_text, ?)
    ))`,
    parameters: [term, term],
  };
}

function buildMoodCondition(emoji: MoodEmoji): RouteCondition {
  return {
    sql: `EXISTS (
      SELECT 1 FROM attachments WHERE route_id = routes.id AND kind = 'mood' AND emoji = ?
    )`,
    parameters: [emoji],
  };
}

function cutExcerpt(text: string, term: string): string | null {
  const words = splitWords(text);
  const matchIndex = words.findIndex((word) => foldCaseAndAccents(word).includes(term));
  if (matchIndex < 0) return null;
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  return (startIndex > 0 ? '… ' : '') + words.slice(startIndex).join(' ');
}

/** Explains the first term that the title does not hold. */
async function findExcerpt(
  reader: SqlReader,
  route: RouteSummary,
  terms: string[],
): Promise<string | null> {
  const term = terms.find((candidate) => !foldCaseAndAccents(route.title).includes(candidate));
  if (!term) return null;
  const note = await selectFirst<{ text: string }>(
    reader,
    'SELECT text FROM attachments WHERE route_id = ? AND instr(search_text, ?) ORDER BY t LIMIT 1',
    [route.id, term],
  );
  return cutExcerpt(note?.text ?? route.description ?? '', term);
}

/** Scans a slice at a time, so that no statement holds up the recorder's writes for long. */
async function scanRoutes(
  reader: SqlReader,
  request: PageRequest,
  conditions: RouteCondition[],
): Promise<RouteSummary[]> {
  const routes: RouteSummary[] = [];
  let { after } = request;
  for (;;) {
    const sliceEnd = await findPageEnd(reader, { after, limit: ROUTES_PER_SLICE });
    const sliceConditions = sliceEnd ? [buildUpToCondition(sliceEnd), ...conditions] : conditions;
    const limit = request.limit - routes.length;
    routes.push(...(await listRouteSummaries(reader, { after, limit }, sliceConditions)));
    if (!sliceEnd || routes.length === request.limit) return routes;
    after = sliceEnd;
    await yieldToEventLoop();
  }
}

/** Finds the routes that hold every word of the query, in a title, description or note. */
export async function searchRoutes(
  reader: SqlReader,
  query: SearchQuery,
  request: PageRequest,
): Promise<SearchResult[]> {
  const terms = splitWords(foldCaseAndAccents(query.text));
  const moodConditions = query.emoji ? [buildMoodCondition(query.emoji)] : [];
  const routes = await scanRoutes(reader, request, [
    ...moodConditions,
    ...terms.map(buildTermCondition),
  ]);
  return Promise.all(
    routes.map(async (route) => ({ ...route, excerpt: await findExcerpt(reader, route, terms) })),
  );
}
