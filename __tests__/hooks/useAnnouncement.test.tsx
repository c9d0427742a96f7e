import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';

const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;

beforeEach(() => jest.clearAllMocks());

afterEach(() => jest.restoreAllMocks());

describe('useAnnouncement', () => {
  it('queues the message for VoiceOver', () => {
    renderHook(() => useAnnouncement('Saved'));

    jest.runOnlyPendingTimers();

    expect(announceForAccessibilityWithOptions.mock.calls).toEqual([['Saved', { queue: true }]]);
  });

  it('announces the message to TalkBack', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    renderHook(() => useAnnouncement('Saved'));

    jest.runOnlyPendingTimers();

    expect(announceForAccessibility.mock.calls).toEqual([['Saved']]);
  });

  it('announces only the last of several quick changes', () => {
    const { rerender } = renderHook(useAnnouncement, { initialProps: '61 / 60' });
    rerender('62 / 60');

    jest.runOnlyPendingTimers();

    expect(announceForAccessibilityWithOptions.mock.calls).toEqual([['62 / 60', { queue: true }]]);
  });

  it('announces nothing from a screen that is under another', () => {
    const navigation = { isFocused: () => false };
    renderHook(() => useAnnouncement('Offline'), {
      wrapper: ({ children }) => (
        <NavigationContext value={navigation}>{children}</NavigationContext>
      ),
    });

    jest.runOnlyPendingTimers();

    expect(announceForAccessibilityWithOptions).not.toHaveBeenCalled();
  });
});
