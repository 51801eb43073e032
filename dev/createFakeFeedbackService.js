/** A `FeedbackService` that records each call instead of playing it. */
export default function createFakeFeedbackService() {
  const entries = [];

  return {
    service: {
      async playSound(name) {
        entries.push({ type: 'sound', name });
      },
      async vibrate(name) {
        entries.push({ type: 'vibration', name });
      },
    },
    controls: {
      getFeedbackLog: () => [...entries],
    },
  };
}
