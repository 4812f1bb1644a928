import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { readBody } from './test/client';
import { createPhoto } from './test/photos';
import { runDuringLockWait } from './test/shop-lock';
import { createEmptyShop, createShop, suspendShop } from './test/shops';
import { dependencies, executeSql } from './test/test-server';

async function runCommand(
  commandArguments,
  env = { DATABASE_URL: dependencies.settings.databaseUrl },
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'suspend-shop.ts', ...commandArguments],
    { cwd: import.meta.dirname, env },
  );
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

async function getStatus(shop) {
  const { status } = await readBody(shop.owner.get(''));
  return status;
}

describe('the suspend-shop command', () => {
  it('suspends only the shop with the slug', async () => {
    const shop = await createEmptyShop();
    const otherShop = await createEmptyShop();

    const result = await runCommand([shop.slug]);

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: 'Studio Mia (studio-mia) has status suspended\n',
    });
    expect(await getStatus(shop)).toBe('suspended');
    expect(await getStatus(otherShop)).toBe('draft');
  });

  it('waits for an edit in progress and keeps it', async () => {
    const shop = await createEmptyShop();

    await runDuringLockWait(shop, runCommand([shop.slug]), () =>
      executeSql(`update shops set name = 'Aura'`),
    );

    expect(await readBody(shop.owner.get(''))).toMatchObject({
      name: 'Aura',
      status: 'suspended',
    });
  });

  it('makes a suspended shop a draft with --lift', async () => {
    const shop = await createEmptyShop();
    await suspendShop(shop);

    await runCommand([shop.slug, '--lift']);

    expect(await getStatus(shop)).toBe('draft');
  });

  it('leaves a published shop published with --lift', async () => {
    const shop = await createShop();
    await createPhoto(shop);
    await readBody(shop.owner.post('/publish'));

    await runCommand([shop.slug, '--lift']);

    expect(await getStatus(shop)).toBe('published');
  });

  it.each([
    [['aura'], 'No shop has the slug "aura"'],
    [[], 'Usage'],
    [['aura', 'lift'], 'Usage'],
  ])('fails for the arguments %j', async (commandArguments, expected) => {
    const { stderr, exitCode } = await runCommand(commandArguments);

    expect(stderr).toContain(expected);
    expect(exitCode).toBe(1);
  });

  it('names a missing DATABASE_URL', async () => {
    const { stderr } = await runCommand(['aura'], {});

    expect(stderr).toBe('DATABASE_URL is required\n');
  });
});
