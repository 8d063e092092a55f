import { serveWebApp } from './serve';

// A fixed port, because a browser keeps the app's accounts and widgets by origin.
const port = Number(process.env.PORT ?? 8090);

console.log('Preparing the browser version. After a change to the sources this takes about a minute.');
serveWebApp(port).then(
  ({ url, close }) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close);
    console.log(`\n  Home screen with a demo widget:  ${url}/home-screen?demo`);
    console.log(`  The app alone:                   ${url}/\n`);
  },
  (error: NodeJS.ErrnoException) => {
    console.error(
      error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another.` : error.message,
    );
    process.exitCode = 1;
  },
);
