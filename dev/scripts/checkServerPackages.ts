import { existsSync } from 'node:fs';

if (!existsSync('server/.venv/bin/waxwing')) {
  console.error(
    "Install the server's packages first: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt -e server",
  );
  process.exit(1);
}
