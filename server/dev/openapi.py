"""Prints the OpenAPI document: `python -m dev.openapi > openapi.json`."""

import json

from rokad.app import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
