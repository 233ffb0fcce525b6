"""Guesses where syllables start, from English spelling."""

import re

VOWEL_GROUP_PATTERN = re.compile(r"(?:[aeiouà-æè-ïò-öù-ü]|(?<=[^aeiou])y)+(?:[wy](?![aeiou]))?")
ONSET_PATTERN = re.compile(r"(?:s[cpt]r|thr|[bcfgp][lr]|[dt]r|[cpstw]h|[^x])$")
SILENT_ENDING_PATTERN = re.compile(r"(?:(?<![^aeiou]l)e|(?<![cgsxzh])es|(?<![dt])ed)\W*$")
SUFFIX_PATTERN = re.compile(r"(?:ing|er|est|eth)s?\W*$")
# Adjacent vowels that are sung apart, as in "tri-als" and "be-ing".
HIATUS_PATTERN = re.compile(r"(?<=[^cst]i)[ao]|(?<=a)e|(?<=[^gq]u)(?:a|el)|(?<=[eoy])ing")


def find_syllable_starts(word: str) -> set[int]:
    """The indexes in `word` at which a syllable other than the first can start."""
    # Lowercasing a whole word can change its length.
    text = "".join(character.lower()[0] for character in word)
    starts = {match.start() for match in HIATUS_PATTERN.finditer(text)}
    previous_end = None
    for vowels in VOWEL_GROUP_PATTERN.finditer(text):
        if previous_end is not None and not SILENT_ENDING_PATTERN.match(text, vowels.start()):
            onset = ONSET_PATTERN.search(text, previous_end, vowels.start())
            starts.add(onset.start() if onset else vowels.start())
            # Charts divide both "prais-ing" and "prai-sing".
            if SUFFIX_PATTERN.match(text, vowels.start()):
                starts.add(vowels.start())
        previous_end = vowels.end()
    return starts
