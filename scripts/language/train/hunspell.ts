import { addTo, readLines } from './lexeme';

export interface Affixed {
  text: string;
  flag: string;
  /** The rule's own fields, such as `po:ppas`. */
  fields: string;
}

export interface Stem {
  text: string;
  flags: string[];
  fields: string;
  /** The last comment line above it. */
  section: string;
}

interface Rule {
  strip: string;
  add: string;
  condition: RegExp;
  fields: string;
}

export interface Hunspell {
  stems: Stem[];
  suffixed(text: string, flags: readonly string[]): Affixed[];
  prefixed(text: string, flags: readonly string[]): Affixed[];
}

/** Reads a spelling dictionary (`base.dic`, `base.aff`) so as to list its words, which spell checkers cannot do. */
export function readHunspell(base: string): Hunspell {
  const lines = readLines(`${base}.aff`).map((line) => line.trim().split(/\s+/));
  const aliases = (kind: string) => lines.filter(([first]) => first === kind).map((cells) => cells.slice(1));
  const [flagAliases, fieldAliases] = [aliases('AF'), aliases('AM')];
  const flagPattern = aliases('FLAG')[0]?.[0] === 'long' ? /../g : /./gu;

  const rules = new Map<string, Rule[]>();
  for (const [kind = '', flag, strip = '', add = '', condition = '.', ...fields] of lines) {
    if (!/^[PS]FX$/.test(kind) || (/^[YN]$/.test(strip) && /^\d+$/.test(add))) continue;
    addTo(rules, kind + flag, {
      strip: strip.replace(/^0$/, ''),
      add: add.replace(/\/.*/, '').replace(/^0$/, ''),
      condition: new RegExp(kind === 'SFX' ? `${condition}$` : `^${condition}`),
      fields: fields.join(' '),
    });
  }

  let section = '';
  const stems: Stem[] = [];
  for (const line of readLines(`${base}.dic`).slice(1)) {
    if (line.startsWith('#')) section = line;
    const [, text, flags = '', fields = ''] =
      /^([^\s/#]+)(?:\/(\S*))?(?:\t(.*)| (\w\w:.*))?\s*$/.exec(line.replace(/ (?=po:)/, '\t')) ?? [];
    if (!text) continue;
    stems.push({
      text,
      flags: (flagAliases[Number(flags) || -1]?.[0] ?? flags).match(flagPattern) ?? [],
      fields: fieldAliases[Number(fields) || -1]?.join(' ') ?? fields,
      section,
    });
  }

  const affixer = (kind: 'PFX' | 'SFX') => (text: string, flags: readonly string[]) =>
    flags.flatMap((flag) =>
      (rules.get(kind + flag) ?? [])
        .filter(
          ({ strip, condition }) =>
            (kind === 'SFX' ? text.endsWith(strip) : text.startsWith(strip)) && condition.test(text),
        )
        .map(({ strip, add, fields }) => ({
          text: kind === 'SFX' ? text.slice(0, text.length - strip.length) + add : add + text.slice(strip.length),
          flag,
          fields,
        })),
    );
  return { stems, suffixed: affixer('SFX'), prefixed: affixer('PFX') };
}
