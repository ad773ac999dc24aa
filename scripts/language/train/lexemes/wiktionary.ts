import { addTo, readRows, type Lists } from '../lexeme';

/** Forms by lemma. The list gives no parts of speech, and files each spelling under one lemma only. */
export function readWiktionary(lists: Lists, lang: string, isWord: RegExp): Map<string, string[]> {
  const forms = new Map<string, string[]>();
  for (const [form = '', lemma = ''] of readRows(lists.folder, `wiktionary-${lang}`)) {
    if (isWord.test(form) && isWord.test(lemma)) addTo(forms, lemma.normalize('NFC'), form.normalize('NFC'));
  }
  return forms;
}
