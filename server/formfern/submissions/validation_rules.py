"""Evaluates validation rules, only to explain a rejection. Google decides what is accepted."""

from collections.abc import Callable

from formfern.submissions.types import ValidationRule, ValidationRuleType

# Each check receives a quantity and the rule's numeric arguments.
QUANTITY_CHECKS: dict[ValidationRuleType, Callable[[float, list[float]], bool]] = {
    "numberGreaterThan": lambda number, bounds: number > bounds[0],
    "numberAtLeast": lambda number, bounds: number >= bounds[0],
    "numberLessThan": lambda number, bounds: number < bounds[0],
    "numberAtMost": lambda number, bounds: number <= bounds[0],
    "numberEqual": lambda number, bounds: number == bounds[0],
    "numberNotEqual": lambda number, bounds: number != bounds[0],
    "numberBetween": lambda number, bounds: bounds[0] <= number <= bounds[1],
    "numberNotBetween": lambda number, bounds: not bounds[0] <= number <= bounds[1],
    "number": lambda number, bounds: True,
    "wholeNumber": lambda number, bounds: number.is_integer(),
    "lengthAtMost": lambda length, bounds: length <= bounds[0],
    "lengthAtLeast": lambda length, bounds: length >= bounds[0],
    "selectAtLeast": lambda count, bounds: count >= bounds[0],
    "selectAtMost": lambda count, bounds: count <= bounds[0],
    "selectExactly": lambda count, bounds: count == bounds[0],
}


def evaluate_rule(rule: ValidationRule, values: list[str]) -> bool | None:
    """Return whether `values` satisfy `rule`, or None for a rule that is not evaluated here.

    An owner's regular expression is never run on the server, where it could take unbounded time.
    """
    if rule["type"] in ("textContains", "textNotContains"):
        contains_text = all(argument in values[0] for argument in rule["arguments"])
        return contains_text == (rule["type"] == "textContains")
    if rule["type"] not in QUANTITY_CHECKS:
        return None
    try:
        bounds = [float(argument) for argument in rule["arguments"] if argument]
        return QUANTITY_CHECKS[rule["type"]](_measure_quantity(rule["type"], values), bounds)
    except (ValueError, IndexError):
        return False


def _measure_quantity(rule_type: ValidationRuleType, values: list[str]) -> float:
    if rule_type.startswith("select"):
        return len(values)
    return len(values[0]) if rule_type.startswith("length") else float(values[0])
