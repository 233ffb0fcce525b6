"""Guesses where syllables start, from English spelling."""

import re

VOWEL_GROUP_PATTERN = re.compile(r"(?:[aeiouà-æè-ïò-öù-ü]|(?<=[^aeiou])y)+(?:[wy](?![aeiou]))?")
ONSET_PATTERN = re.compile(r"(?:s[cpt]r|thr|[bcfgp][lr]|[dt]r|[cpstw]h|[^x])$")
SILENT_ENDING_PATTERN = re.compile(r"(?:(?<![^aeiou]l)e|(?<![cgsxzh])es|(?<![dt])ed)\W*$")
SUFFIX_PATTERN = re.compile(r"(?:ing|er|est|eth)s?\W*$")


def find_syllable_starts(word: str) -> list[int]:
    """The index of each syllable of `word` after the first."""
    text = "".join(character.lower()[0] for character in word)
    starts = []
    previous_end = None
    for vowels in VOWEL_GROUP_PATTERN.finditer(text):
        if previous_end is not None and not SILENT_ENDING_PATTERN.match(text, vowels.start()):
            onset = ONSET_PATTERN.search(text, previous_end, vowels.start())
            starts.append(onset.start() if onset else vowels.start())
            # Charts divide both "prais-ing" and "prai-sing".
            if onset and SUFFIX_PATTERN.match(text, vowels.start()):
                starts.append(vowels.start())
        previous_end = vowels.end()
    return starts
