// iOS's Local Network permission, which has no API of its own.

export const LOCAL_NETWORK_MODULE = {
  name: 'TallycutLocalNetwork',
  platforms: ['ios'],
  methods: {
    // Browses for `serviceType`. Resolves with true once the system denies that, or with false after `timeoutMs`.
    // The system also denies it while its alert is unanswered.
    isAccessDenied: ['serviceType', 'includesPeerToPeer', 'timeoutMs']
  }
}
