"""Print the requirements of the named integrations and of all that they pull in."""

import json
import sys
from pathlib import Path

import homeassistant
from homeassistant.generated.entity_platforms import EntityPlatforms

components = Path(homeassistant.__file__).parent / "components"
pending = [*sys.argv[1:], *EntityPlatforms]
seen: set[str] = set()
requirements: set[str] = set()

while pending:
    domain = pending.pop()
    manifest_file = components / domain / "manifest.json"
    # Older releases lack some of the integrations that newer ones always load.
    if domain in seen or not manifest_file.exists():
        continue
    seen.add(domain)
    manifest = json.loads(manifest_file.read_text())
    requirements.update(manifest.get("requirements", []))
    # Optional dependencies are never set up here, but their modules are imported.
    pending += manifest.get("dependencies", []) + manifest.get("after_dependencies", [])

constraints = components.parent / "package_constraints.txt"
print(json.dumps({"requirements": sorted(requirements), "constraints": str(constraints)}))
