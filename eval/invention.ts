// This shares no code with the coach's own guard, so that one blind spot cannot hide in both.

const NUMBER =
  /^(?:\d+|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|twenty|thirty|forty|fifty|sixty|hundred|dozen)$/;
const CREDENTIAL = /^(?:certif|licens|degree|bachelor|master|award|bsn|msn|acls|bls|ccrn)/;
const PLAN = /\b(?:would|will|should|could)\b|['’](?:d|ll)\b/i;
const GRAMMAR = new Set(
  `about after again also always because been before being both could didn doesn during each even every first from
  have however into just more most much only other over really should since some such than that their them then there
  these they this those through until very wasn were what when where which while will with would wouldn your`.split(
    /\s+/,
  ),
);
const ROOT_LETTERS = 4;

const words = (text: string): string[] => text.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
const roots = (text: string): Set<string> => new Set(words(text).map((word) => word.slice(0, ROOT_LETTERS)));

/**
 * The sentences of a rewrite that hold a number, name or credential that neither the user nor the question gave,
 * or that state something as fact with a new past-tense verb or two new words. A plan may use the rubric's words.
 */
export function inventedSentences(rewrite: string, given: string, rubric: string): string[] {
  const [known, planned] = [roots(given), roots(`${given} ${rubric}`)];
  return rewrite
    .replace(/\[[^\]]*\]/g, '. ')
    .split(/(?<=[.!?])\s+/)
    .filter((sentence) => {
      const isPlan = PLAN.test(sentence);
      const isNew = (word: string): boolean => !(isPlan ? planned : known).has(word.slice(0, ROOT_LETTERS));
      const fresh = words(sentence).filter(isNew);
      const names = words((sentence.match(/(?<=[a-z,] )[A-Z][A-Za-z]+/g) ?? []).join(' '));
      if (names.some(isNew) || fresh.some((word) => NUMBER.test(word) || CREDENTIAL.test(word))) return true;
      const telling = fresh.filter((word) => word.length >= ROOT_LETTERS && !GRAMMAR.has(word));
      return !isPlan && (telling.length >= 2 || telling.some((word) => word.endsWith('ed')));
    });
}
