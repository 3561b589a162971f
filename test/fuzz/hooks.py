"""Mixes valid values into generated requests, so that they get past validation and 404."""

import json
import os
import random

import schemathesis

VALID_REQUESTS = json.loads(os.environ["VALID_REQUESTS"])
# The probability that a field keeps its generated value, chosen anew for each request.
KEEP_PROBABILITIES = [0.1, 0.3, 1.0]

generator = random.Random(1)


def mix_fields(generated, valid, keep_probability):
    """Returns `generated` with a random subset of its fields replaced from `valid`."""
    if not isinstance(generated, dict):
        return generated
    mixed = dict(generated)
    for name, value in valid.items():
        if isinstance(value, dict):
            mixed[name] = mix_fields(mixed.get(name), value, keep_probability)
        elif generator.random() >= keep_probability:
            mixed[name] = value
    return mixed


@schemathesis.hook
def before_call(context, case, kwargs):
    operation_id = case.operation.definition.raw["operationId"]
    keep_probability = generator.choice(KEEP_PROBABILITIES)
    for part, valid in VALID_REQUESTS.get(operation_id, {}).items():
        setattr(case, part, mix_fields(getattr(case, part), valid, keep_probability))
