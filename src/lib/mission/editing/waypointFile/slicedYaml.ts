/* The yaml library's own stages, run a little at a time: in one go a large file takes seconds on a phone. */
import {
  Composer,
  CST,
  type Document,
  isCollection,
  Lexer,
  LineCounter,
  Parser,
  visit,
} from 'yaml';

import type { Sliced } from '../../../base/time/slices';

const ITEMS_PER_SLICE = 20;
/** A list of waypoints lies no deeper than this. */
const MOST_DEPTH = 4;

type Collection = CST.BlockMap | CST.BlockSequence | CST.FlowCollection;

function longCollectionIn(token: CST.Token | null | undefined, depth = 0): Collection | undefined {
  if (!CST.isCollection(token) || depth > MOST_DEPTH) return undefined;
  const items: CST.CollectionItem[] = token.items;
  if (items.length > ITEMS_PER_SLICE) return token;
  return items.map(({ value }) => longCollectionIn(value, depth + 1)).find(Boolean);
}

/** Every scalar stays text, so that a name such as 007 is kept as it was typed. */
function compose(token: CST.Token, lines: LineCounter): Document.Parsed {
  const composer = new Composer({ schema: 'failsafe', keepSourceTokens: true });
  const [document] = composer.compose([token], true);
  const [error] = document!.errors;
  if (!error) return document!;
  const { line } = lines.linePos(error.pos[0]);
  throw new Error(`Line ${line}: This is not valid YAML, or repeats a name.`, { cause: error });
}

function* composeInSlices(token: CST.Document, lines: LineCounter): Sliced<Document.Parsed> {
  const long = longCollectionIn(token.value);
  const rest: CST.CollectionItem[] = long?.items.splice(ITEMS_PER_SLICE) ?? [];
  const document = compose(token, lines);
  let whole: unknown[] = [];
  visit(document, (_key, node) => {
    if (isCollection(node) && node.srcToken === long) whole = node.items;
  });
  while (rest.length > 0) {
    const items = rest.splice(0, ITEMS_PER_SLICE);
    items[0]!.start = items[0]!.start.filter(({ type }) => type !== 'comma');
    const value = { ...long, items } as Collection;
    const { contents } = compose({ type: 'document', offset: 0, start: [], value }, lines);
    if (isCollection(contents)) whole.push(...contents.items);
    yield;
  }
  return document;
}

export function* parseYamlDocuments(text: string): Sliced<Document.Parsed[]> {
  const lines = new LineCounter();
  lines.addNewLine(0);
  const parser = new Parser(lines.addNewLine);
  const tokens: CST.Token[] = [];
  for (const lexeme of new Lexer().lex(text)) {
    tokens.push(...parser.next(lexeme));
    if (lexeme === '\n' || lexeme === ',') yield;
  }
  const documents: Document.Parsed[] = [];
  for (const token of [...tokens, ...parser.end()]) {
    if (token.type === 'document') documents.push(yield* composeInSlices(token, lines));
    else if (token.type === 'error') compose(token, lines);
    yield;
  }
  return documents;
}
