import { describe, expect, it } from 'vitest';
import { evaluateSetup, isSetupComplete } from './shop-setup';

const COMPLETE_INPUT = {
  shop: { name: 'Juniper Studio' },
  services: [{ active: true, staffIds: ['ana'] }],
  staff: [{ id: 'ana', active: true }],
  hours: [{ staffId: null }],
  shopPhotoCount: 1,
};
const COMPLETE_SETUP = {
  profile: true,
  service: true,
  hours: true,
  photo: true,
};

describe('evaluateSetup', () => {
  it('needs only one service to be bookable', () => {
    const services = [
      { active: false, staffIds: [] },
      ...COMPLETE_INPUT.services,
    ];

    expect(evaluateSetup({ ...COMPLETE_INPUT, services })).toEqual(
      COMPLETE_SETUP,
    );
  });

  it.each([
    ['profile', 'the name is empty', { shop: { name: '' } }],
    ['service', 'there is no service', { services: [] }],
    [
      'service',
      'the service is inactive',
      { services: [{ active: false, staffIds: ['ana'] }] },
    ],
    [
      'service',
      'nobody performs the service',
      { services: [{ active: true, staffIds: [] }] },
    ],
    [
      'service',
      'the staff member is inactive',
      { staff: [{ id: 'ana', active: false }] },
    ],
    ['hours', 'all hours are personal', { hours: [{ staffId: 'ana' }] }],
    ['photo', 'there is no shop photo', { shopPhotoCount: 0 }],
  ])('leaves the %s step incomplete when %s', (step, _name, overrides) => {
    const setup = evaluateSetup({ ...COMPLETE_INPUT, ...overrides });

    expect(setup).toEqual({ ...COMPLETE_SETUP, [step]: false });
  });
});

describe('isSetupComplete', () => {
  it('is true when every step is done', () => {
    expect(isSetupComplete(COMPLETE_SETUP)).toBe(true);
  });

  it.each(Object.keys(COMPLETE_SETUP))('is false without %s', (step) => {
    expect(isSetupComplete({ ...COMPLETE_SETUP, [step]: false })).toBe(false);
  });
});
