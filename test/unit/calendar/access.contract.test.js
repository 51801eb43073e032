import {
  createAllDay,
  createHarness,
  createSingle,
  HOME_ID,
  PLATFORMS,
} from '../../support/native/calendarHarness';

describe.each(PLATFORMS)('%s', (platform) => {
  describe('permission', () => {
    test.each(['granted', 'denied'])('reports a first request that is %s', async (response) => {
      const { store } = createHarness(platform, [], {
        permission: 'undetermined',
        permissionResponse: response,
      });
      expect(await store.getPermission()).toBe('undetermined');
      expect(await store.requestPermission()).toBe(response);
      expect(await store.getPermission()).toBe(response);
    });

    test('rejects reads with code permission after a revocation', async () => {
      const { store, controls, queryEvents } = createHarness(platform);
      controls.setPermission('denied');
      await expect(store.listCalendars()).rejects.toMatchObject({ code: 'permission' });
      await expect(queryEvents()).rejects.toMatchObject({ code: 'permission' });
    });
  });

  describe('listCalendars', () => {
    test('returns plain calendars, with the first writable one as the default', async () => {
      const calendars = await createHarness(platform).store.listCalendars();
      expect(calendars[0]).toEqual({
        id: HOME_ID,
        title: 'Home',
        color: '#112233',
        sourceName: 'Personal',
        allowsModifications: true,
        isAvailable: true,
        isDefault: true,
      });
      expect(calendars.filter(({ isDefault }) => isDefault)).toHaveLength(1);
    });

    test('fills in a missing title, colour and account', async () => {
      const { store } = createHarness(platform, [], { calendars: [{ id: HOME_ID }] });
      expect(await store.listCalendars()).toMatchObject([
        {
          title: 'Calendar',
          color: expect.stringMatching(/^#[0-9A-F]{6}$/),
          sourceName: 'On this phone',
        },
      ]);
    });

    test('has no default when every calendar is read-only', async () => {
      const calendars = [{ id: HOME_ID, allowsModifications: false }];
      const { store } = createHarness(platform, [], { calendars });
      expect(await store.listCalendars()).toMatchObject([{ isDefault: false }]);
    });
  });

  test('reports outside changes until the listener unsubscribes', () => {
    const { store, controls } = createHarness(platform);
    const listener = jest.fn();
    const unsubscribe = store.subscribeToChanges(listener);
    controls.putEvent(createSingle());
    unsubscribe();
    controls.putEvent(createAllDay());
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
