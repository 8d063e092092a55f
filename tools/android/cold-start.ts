/** `npm run cold-start`: how much of the production bundle a new process evaluates for each kind of task. */
import { DEMO_ACCOUNT } from '@/demo/address';
import { serveDemoHome } from '../demo-server';
import { createTestHome } from '../demo-server/test-home';
import { createMetroPhone, createPhone } from '../phone';

async function measure(): Promise<object[]> {
  const phone = await createMetroPhone();
  const server = await serveDemoHome(createTestHome());
  const setUp = await createPhone({ disk: phone.disk });
  await setUp.addAccount({ url: server.url, token: DEMO_ACCOUNT.token });
  const widgetId = phone.restoreWidget(setUp.widget(await setUp.addWidget()));
  setUp.close();

  const tasks = {
    'start only': async (): Promise<unknown> => phone.app,
    'tick with nothing due': (): Promise<void> => phone.tick(5),
    refresh: (): Promise<void> => phone.refresh(widgetId),
  };
  const rows: object[] = [];
  for (const [task, run] of Object.entries(tasks)) {
    await run();
    rows.push({ task, modules: phone.app.evaluated.length, bytes: phone.app.evaluatedBytes() });
    phone.close();
  }
  await server.close();
  return rows;
}

void measure().then((rows) =>
  process.argv.includes('--json') ? console.log(JSON.stringify(rows)) : console.table(rows),
);
