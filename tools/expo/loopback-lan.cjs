// Expo finds the machine's LAN address by opening a socket towards a public one. Preloaded, this answers instead.
const Module = require('node:module');

const loopback = { iname: 'lo', address: '127.0.0.1', gateway: null, internal: true };
const lanNetwork = { lanNetwork: async () => loopback, lanNetworkSync: () => loopback };

const load = Module._load;
Module._load = (request, ...rest) => (request === 'lan-network' ? lanNetwork : load(request, ...rest));
