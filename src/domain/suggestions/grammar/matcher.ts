import type { Fields } from "./fields";
import type { Token } from "./tokenize";

/** `endIndex` is the index of the first token after the match. */
export type Match = { endIndex: number; fields: Fields };

export type MatchInput = {
  tokens: readonly Token[];
  isMonthFirst: boolean;
  /** For each token index, the matches of the rules that were tried there. */
  cache: Map<Matcher, readonly Match[]>[];
};

export type Matcher = {
  /** The texts of the tokens that can start a match, ANY_NUMBER or ANY_TOKEN. */
  firstKeys: ReadonlySet<string>;
  canBeEmpty: boolean;
  /** Every way to match at `index`. */
  findMatches: (input: MatchInput, index: number) => readonly Match[];
};

export const ANY_NUMBER = "<number>";
export const ANY_TOKEN = "<token>";
export const NO_FIELDS: Fields = {};
export const NO_MATCHES: readonly Match[] = [];

function mergeFields(first: Fields, second: Fields): Fields {
  if (first === NO_FIELDS) return second;
  return second === NO_FIELDS ? first : { ...first, ...second };
}

/** Matches one token for which `readFields` returns fields. */
export function createTokenMatcher(
  firstKey: string,
  readFields: (token: Token) => Fields | null,
): Matcher {
  return {
    firstKeys: new Set([firstKey]),
    canBeEmpty: false,
    findMatches(input, index) {
      const token = input.tokens[index];
      const fields = token && readFields(token);
      return fields ? [{ endIndex: index + 1, fields }] : NO_MATCHES;
    },
  };
}

/** Consumes no token. */
export function createAssertion(isTrue: (input: MatchInput, index: number) => boolean): Matcher {
  return {
    firstKeys: new Set(),
    canBeEmpty: true,
    findMatches: (input, index) =>
      isTrue(input, index) ? [{ endIndex: index, fields: NO_FIELDS }] : NO_MATCHES,
  };
}

export function createSequence(parts: readonly Matcher[]): Matcher {
  if (parts.length === 1 && parts[0]) return parts[0];
  const requiredIndex = parts.findIndex((part) => !part.canBeEmpty);
  const leadingParts = requiredIndex === -1 ? parts : parts.slice(0, requiredIndex + 1);
  return {
    firstKeys: new Set(leadingParts.flatMap((part) => [...part.firstKeys])),
    canBeEmpty: requiredIndex === -1,
    findMatches(input, index) {
      let matches: readonly Match[] = [{ endIndex: index, fields: NO_FIELDS }];
      for (const part of parts) {
        const extendedMatches: Match[] = [];
        for (const match of matches) {
          for (const { endIndex, fields } of part.findMatches(input, match.endIndex)) {
            extendedMatches.push({ endIndex, fields: mergeFields(match.fields, fields) });
          }
        }
        if (extendedMatches.length === 0) return NO_MATCHES;
        matches = extendedMatches;
      }
      return matches;
    },
  };
}

/** Tries only the alternatives that can start with the token, so long word lists cost nothing. */
export function createChoice(alternatives: readonly Matcher[]): Matcher {
  if (alternatives.length === 1 && alternatives[0]) return alternatives[0];
  const firstKeys = new Set(alternatives.flatMap((alternative) => [...alternative.firstKeys]));
  const alternativesByKey = new Map<string, readonly Matcher[]>();

  function getAlternatives(token: Token | undefined): readonly Matcher[] {
    const wordKey = token && firstKeys.has(token.text) ? token.text : undefined;
    const classKey = token?.number ? ANY_NUMBER : ANY_TOKEN;
    let selected = alternativesByKey.get(wordKey ?? classKey);
    if (!selected) {
      const keys = [wordKey ?? classKey, classKey, ANY_TOKEN];
      selected = alternatives.filter(
        (matcher) => matcher.canBeEmpty || keys.some((key) => matcher.firstKeys.has(key)),
      );
      alternativesByKey.set(wordKey ?? classKey, selected);
    }
    return selected;
  }

  return {
    firstKeys,
    canBeEmpty: alternatives.some((alternative) => alternative.canBeEmpty),
    findMatches(input, index) {
      let matches = NO_MATCHES;
      for (const alternative of getAlternatives(input.tokens[index])) {
        const found = alternative.findMatches(input, index);
        if (found.length > 0) matches = matches.length === 0 ? found : matches.concat(found);
      }
      return matches;
    },
  };
}

export function createOptional(matcher: Matcher): Matcher {
  return createChoice([matcher, createAssertion(() => true)]);
}

export function mapFields(matcher: Matcher, transform: (fields: Fields) => Fields): Matcher {
  return {
    ...matcher,
    findMatches(input, index) {
      const matches = matcher.findMatches(input, index);
      if (matches.length === 0) return NO_MATCHES;
      return matches.map(({ endIndex, fields }) => ({ endIndex, fields: transform(fields) }));
    },
  };
}

/** Many templates start with the same rule, which then runs once for each token. */
export function memoizeMatcher(matcher: Matcher): Matcher {
  const { firstKeys, canBeEmpty } = matcher;
  const canStartAnywhere = canBeEmpty || firstKeys.has(ANY_TOKEN);
  const canStartWithNumber = firstKeys.has(ANY_NUMBER);
  return {
    ...matcher,
    findMatches(input, index) {
      const token = input.tokens[index];
      const canStart = token && (firstKeys.has(token.text) || (canStartWithNumber && token.number));
      if (!canStart && !canStartAnywhere) return NO_MATCHES;
      const matchesByRule = (input.cache[index] ??= new Map());
      let matches = matchesByRule.get(matcher);
      if (!matches) {
        matches = matcher.findMatches(input, index);
        matchesByRule.set(matcher, matches);
      }
      return matches;
    },
  };
}
