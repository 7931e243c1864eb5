export const team = {
  whoIsRecording: 'Who’s recording?',
  switchRecorder: 'Recording as {{name}}. Switch person',
  accountHolder: 'Signed in on this device',
  missingName: 'Name not here? A manager can add it in More, Kitchen team.',
} as const;
