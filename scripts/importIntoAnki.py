"""Imports an export twice with Anki's default options, and compares what Anki shows with what was expected.

Run by checkAnkiExport.mts, which passes both as JSON on stdin.
"""

import json
import sys
import tempfile
from pathlib import Path

from anki.buildinfo import version
from anki.collection import Collection, ImportCsvRequest
from bs4 import BeautifulSoup


def shown(element):
    for line_break in element.find_all("br"):
        line_break.replace_with("\n")
    return element.get_text().replace("\xa0", " ")


given = json.load(sys.stdin)
with tempfile.TemporaryDirectory() as folder:
    path = Path(folder, "export.txt")
    path.write_text(given["file"], encoding="utf-8")
    col = Collection(f"{folder}/deck.anki2")
    for _ in range(2):
        col.import_csv(ImportCsvRequest(path=str(path), metadata=col.get_csv_metadata(str(path), None)))
    cards = {card.note().guid: card for card in map(col.get_card, col.find_cards('"deck:NewsVocab::Español"'))}
    faults = [] if col.card_count() == len(given["expected"]) else [f"Anki holds {col.card_count()} cards"]
    for expected in given["expected"]:
        if expected["id"] not in cards:
            faults.append(f"Missing: {expected}")
            continue
        sides = cards[expected["id"]].render_output()
        # Inside <pre> the parser leaves white space as it is.
        question, answer = (BeautifulSoup(f"<pre>{side}</pre>", "html.parser") for side in (sides.question_text, sides.answer_text))
        found = {"id": expected["id"], "front": shown(question), "back": [shown(part) for part in answer.find_all("p")]}
        if found != expected:
            faults.append(f"Changed: {expected} became {found}")
    col.close()

print(*faults[:10], sep="\n")
print(f"Anki {version}: {len(given['expected'])} cards, {len(faults)} faults")
sys.exit(1 if faults else 0)
