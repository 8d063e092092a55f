"""Keep Home Assistant on loopback, which its configuration alone cannot do."""

import ipaddress
import os
import socket
import sys
from importlib.util import find_spec
from typing import Any

LOOPBACK = "127.0.0.1"


def _refuse_unless_loopback(host: str | bytes | None) -> None:
    name = host.decode() if isinstance(host, bytes) else host
    try:
        allowed = name == "localhost" or ipaddress.ip_address(name).is_loopback
    except ValueError:
        allowed = False
    if not allowed:
        print(f"Refused a socket beyond loopback: {name!r}", file=sys.stderr, flush=True)
        raise PermissionError(f"The test server stays on loopback, refused {name!r}")


def _audit(event: str, args: tuple[Any, ...]) -> None:
    if event in ("socket.bind", "socket.connect", "socket.sendto", "socket.sendmsg"):
        sock, address = args
        if address and sock.family in (socket.AF_INET, socket.AF_INET6):
            _refuse_unless_loopback(address[0])
    elif event in ("socket.getaddrinfo", "socket.gethostbyname", "socket.gethostbyaddr"):
        _refuse_unless_loopback(args[0])


def guard_sockets() -> None:
    """Refuse every other address before the system call is made."""
    sys.addaudithook(_audit)


def disable_outside_services(map_tiles_url: str) -> None:
    """Switch off the parts of Home Assistant that would run into the guard."""
    # Older releases import litellm, which otherwise downloads a price list on import.
    os.environ["LITELLM_LOCAL_MODEL_COST_MAP"] = "True"

    from aiohttp.resolver import ThreadedResolver
    from homeassistant import bootstrap
    from homeassistant.components.http import ban
    from homeassistant.components.network import util as network_util
    from homeassistant.helpers import aiohttp_client

    class GuardedResolver(ThreadedResolver):
        async def real_close(self) -> None:
            await self.close()

    # Loaded whatever the configuration says, and both call home.
    bootstrap.DEFAULT_INTEGRATIONS -= {"analytics", "marketplace"}
    bootstrap.DEFAULT_INTEGRATIONS_RECOVERY_MODE -= {"cloud"}
    # The original connects a UDP socket to a public or multicast address.
    network_util.async_get_source_ip = lambda _target: LOOPBACK
    # The original asks DNS for the name of whoever fails to sign in.
    ban.gethostbyaddr = lambda address: (address, [], [])
    # The original starts zeroconf, and asks DNS from C code that the guard cannot see.
    aiohttp_client._async_make_resolver = lambda _hass: GuardedResolver()

    if find_spec("homeassistant.components.map_tiles"):
        _redirect_map_tiles(map_tiles_url)


def _redirect_map_tiles(url: str) -> None:
    from homeassistant.components.map_tiles import views

    for view in (views.MapTilesVectorView, views.MapTilesRasterView):
        view.upstream = view.upstream.replace(views.VECTOR_URL, url).replace(views.RASTER_URL, url)
    views.VECTOR_URL = url
    views.TILEJSON_URL = f"{url}/tilejson.json"
