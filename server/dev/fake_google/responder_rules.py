"""Enforces the validation rules of the responder page."""

import operator
import re
from typing import Any

EMAIL_PATTERN = r"[^@\s]+@[^@\s]+\.[^@\s]+"
URL_PATTERN = r"(\w+://)?[^\s/.]+\.\S+"
NUMBER_PATTERN = r"[-+]?([0-9]+\.?[0-9]*|\.[0-9]+)([eE][-+]?[0-9]+)?"

NUMBER_RULE, TEXT_RULE, PATTERN_RULE, LENGTH_RULE, CHECKBOX_RULE = 1, 2, 4, 6, 7
COMPARISONS_BY_SUBTYPE = {
    1: operator.gt,
    2: operator.ge,
    3: operator.lt,
    4: operator.le,
    5: operator.eq,
    6: operator.ne,
    200: operator.ge,
    201: operator.le,
    202: operator.le,
    203: operator.ge,
    204: operator.eq,
}
BETWEEN, NOT_BETWEEN, WHOLE_NUMBER = 7, 8, 10
FORMAT_PATTERNS_BY_SUBTYPE = {102: EMAIL_PATTERN, 103: URL_PATTERN}
FULL_MATCH_SUBTYPES = {301, 302}
NEGATED_SUBTYPES = {101, 300, 302}


def is_rule_satisfied(rule: list[Any], values: list[str]) -> bool:
    """`values` holds every value of the item, so for a grid those of all its rows."""
    rule_type, subtype, *details = rule
    arguments = details[0] if details and isinstance(details[0], list) else []
    if rule_type == NUMBER_RULE:
        is_number = re.fullmatch(NUMBER_PATTERN, values[0]) is not None
        return is_number and _is_number_allowed(float(values[0]), subtype, arguments)
    if rule_type == LENGTH_RULE:
        return _is_number_allowed(len(values[0]), subtype, arguments)
    if rule_type == CHECKBOX_RULE:
        return _is_number_allowed(len(values), subtype, arguments)
    if subtype in FORMAT_PATTERNS_BY_SUBTYPE:
        return re.fullmatch(FORMAT_PATTERNS_BY_SUBTYPE[subtype], values[0]) is not None
    if rule_type in (TEXT_RULE, PATTERN_RULE):
        pattern = re.escape(arguments[0]) if rule_type == TEXT_RULE else arguments[0]
        find_match = re.fullmatch if subtype in FULL_MATCH_SUBTYPES else re.search
        return (find_match(pattern, values[0]) is None) == (subtype in NEGATED_SUBTYPES)
    # A grid's only rule allows one answer per column.
    return len(set(values)) == len(values)


def _is_number_allowed(number: float, subtype: int, arguments: list[str]) -> bool:
    if subtype in COMPARISONS_BY_SUBTYPE:
        return bool(COMPARISONS_BY_SUBTYPE[subtype](number, float(arguments[0])))
    if subtype in (BETWEEN, NOT_BETWEEN):
        return (float(arguments[0]) <= number <= float(arguments[1])) == (subtype == BETWEEN)
    return subtype != WHOLE_NUMBER or number % 1 == 0
