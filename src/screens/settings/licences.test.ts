import { readFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';

const read = (file) => JSON.parse(readFileSync(file, 'utf8'));

test('the licences screen lists every dependency (to update it: npx vitest run licences -u)', async () => {
  const own = read('package.json');
  const packages = [
    own,
    ...Object.keys(own.dependencies).map((name) => read(`node_modules/${name}/package.json`)),
  ];
  const byLicence = {};
  for (const { name, license } of packages) (byLicence[license] ??= []).push(name);
  expect(byLicence).not.toHaveProperty('undefined');
  const json = await format(JSON.stringify(byLicence), {
    ...(await resolveConfig('package.json')),
    parser: 'json',
  });
  await expect(json).toMatchFileSnapshot('./licences.json');
});
