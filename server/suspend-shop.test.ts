import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { liftSuspension, suspendShop } from './services/shops/suspension';
import { readBody } from './test/client';
import { createPhoto } from './test/fixtures/photos';
import { runDuringLockWait } from './test/shop-lock';
import { createEmptyShop, createShop } from './test/fixtures/shops';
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

  it('makes a suspended shop a draft with --lift', async () => {
    const shop = await createEmptyShop();
    await suspendShop(dependencies, shop.slug);

    await runCommand([shop.slug, '--lift']);

    expect(await getStatus(shop)).toBe('draft');
  });

  it.each([[[]], [['aura', 'lift']]])(
    'prints its usage for the arguments %j',
    async (commandArguments) => {
      const { stderr, exitCode } = await runCommand(commandArguments);

      expect(stderr).toContain('Usage');
      expect(exitCode).toBe(1);
    },
  );

  it('names a missing DATABASE_URL', async () => {
    const { stderr } = await runCommand(['aura'], {});

    expect(stderr).toBe('DATABASE_URL is required\n');
  });
});

describe('suspendShop', () => {
  it('waits for an edit in progress and keeps it', async () => {
    const shop = await createEmptyShop();
    // Like a request, it starts only when awaited, which is once the lock is held.
    const suspension = {
      then: (resolve) => resolve(suspendShop(dependencies, shop.slug)),
    };

    await runDuringLockWait(shop, suspension, () =>
      executeSql(`update shops set name = 'Aura'`),
    );

    expect(await readBody(shop.owner.get(''))).toMatchObject({
      name: 'Aura',
      status: 'suspended',
    });
  });

  it('names an unknown slug', async () => {
    await expect(suspendShop(dependencies, 'aura')).rejects.toThrow(
      'No shop has the slug "aura"',
    );
  });
});

describe('liftSuspension', () => {
  it('leaves a published shop published', async () => {
    const shop = await createShop();
    await createPhoto(shop);
    await readBody(shop.owner.post('/publish'));

    await liftSuspension(dependencies, shop.slug);

    expect(await getStatus(shop)).toBe('published');
  });
});
