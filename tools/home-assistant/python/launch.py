"""Run Home Assistant on loopback for as long as the parent process lives."""

import os
import shutil
import sys
import threading

import loopback


def exit_with_parent(config_dir: str) -> None:
    """Standard input is a pipe from the parent, so it closes however the parent dies."""
    while os.read(0, 1):
        pass
    shutil.rmtree(config_dir, ignore_errors=True)
    os._exit(0)


def main() -> int:
    config_dir, map_tiles_url = sys.argv[1:]
    threading.Thread(target=exit_with_parent, args=(config_dir,), daemon=True).start()
    loopback.guard_sockets()
    loopback.disable_outside_services(map_tiles_url)

    from homeassistant.__main__ import main as run_home_assistant

    sys.argv = ["hass", "--config", config_dir, "--skip-pip", "--log-no-color"]
    return run_home_assistant()


if __name__ == "__main__":
    sys.exit(main())
