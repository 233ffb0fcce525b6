"""Reads a song's details from the text of its header and footer."""

import re

# The keys are ChordPro directive names.
Metadata = dict[str, str]

SEPARATOR = r"[\s:=|–-]*"
KEY = r"[A-G][#b]?(?:m\b| ?(?i:minor|min\b|major|maj\b))?(?![\w#])"
TIME = r"(?:[2-79]|12)/(?:2|4|8)"
FIELD_PATTERNS = [
    (name, re.compile(pattern))
    for name, pattern in [
        # The app has no field for the first two. They are matched to be left out.
        ("tuning", rf"(?i:\btuning){SEPARATOR}((?:[A-Ga-g][#b]?[ -]?){{4,6}}|\w+)"),
        ("original_key", rf"(?i:\boriginal key){SEPARATOR}({KEY})"),
        ("key", rf"(?i:\b(?:key(?: of)?|tonart|tono|tom|tonalidad)\b){SEPARATOR}\[?({KEY})\]?"),
        (
            "capo",
            rf"(?i)\bcapo{SEPARATOR}(?:on )?(?:fret )?(\d+|[IVX]+\b)(?:st|nd|rd|th)?(?: fret)?",
        ),
        ("tempo", rf"(?i)(?:\btempo|\bbpm|♩){SEPARATOR}(\d{{2,3}})(?:\.\d+)?\b(?: ?bpm)?"),
        ("tempo", r"(?i)\b(\d{2,3})(?:\.\d+)? ?bpm\b"),
        (
            "time",
            rf"(?i)(?:\b(?:time(?: sig(?:nature)?)?|meter){SEPARATOR})?"
            rf"(?<![\w/])({TIME})(?![\w/])(?: time)?",
        ),
        ("ccli", r"(?i)\b(?:CCLI(?: song)?(?: no\.?| number| id)?[ :#]*|song ?# ?)(\d{3,})"),
    ]
]
COPYRIGHT_PATTERN = re.compile(r"(?i)©|\(c\) ?\d{4}|\bcopyright\b|\bpublic domain\b")
LICENSE_PATTERN = re.compile(
    r"(?i)\bCCLI\b|\bsong ?#|\blicen[cs]e ?(?:#|no\b)|\bfor use (?:solely|by)\b"
    r"|\ball rights reserved\b|\bused (?:by|with) permission\b|\bwww\.|://"
)
CREDIT_PATTERN = re.compile(
    r"(?i)(?:(?:words|music|lyrics|text|written|author|artist)(?: (?:and|&) \w+)?"
    r"(?: by\b:?|:)|by\b:?) *"
)
PAGE_NUMBER_PATTERN = re.compile(
    r"(?i)\bpage \d+(?: ?(?:of|/) ?\d+)?|^[-– ]*\d+(?: ?(?:of|/) ?\d+)?[-– ]*$"
)


def take_fields(text: str, metadata: Metadata) -> list[str]:
    """Adds the fields that `text` states to `metadata`, and returns the phrases that remain."""
    if is_legal_notice(text):
        take_legal_fields(text, metadata)
        return []
    for name, pattern in FIELD_PATTERNS:
        if match := pattern.search(text):
            metadata.setdefault(name, match[1])
            text = f"{text[: match.start()]}|{text[match.end() :]}"
    phrases = (phrase.strip(" ,;:–-") for phrase in re.split(r"[|·•]", text))
    return [phrase for phrase in phrases if any(map(str.isalpha, phrase))]


def has_field(text: str) -> bool:
    return any(pattern.search(text) for _, pattern in FIELD_PATTERNS)


def is_legal_notice(text: str) -> bool:
    return bool(COPYRIGHT_PATTERN.search(text) or LICENSE_PATTERN.search(text))


def take_legal_fields(text: str, metadata: Metadata) -> None:
    ccli_pattern = dict(FIELD_PATTERNS)["ccli"]
    if match := ccli_pattern.search(text):
        metadata.setdefault("ccli", match[1])
    if COPYRIGHT_PATTERN.search(text):
        notice = PAGE_NUMBER_PATTERN.sub("", ccli_pattern.sub("", text))
        metadata.setdefault("copyright", notice.strip(" |·•,;–-"))


def parse_credit(text: str) -> str | None:
    """The names in "Words and Music by ...", or None if `text` is not a credit."""
    match = CREDIT_PATTERN.match(text)
    return text[match.end() :] if match else None
