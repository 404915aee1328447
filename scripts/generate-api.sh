#!/usr/bin/env bash
# Writes the server's OpenAPI file, then the app's API types from it.
set -euo pipefail
cd "$(dirname "$0")/.."
bash scripts/run-python.sh -m app.cli export-openapi
openapi-typescript contracts/openapi.json --default-non-nullable=false --output src/models/api.generated.ts
