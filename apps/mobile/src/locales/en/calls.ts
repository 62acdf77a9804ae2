export const calls = {
  title: 'Intercom call',
  calling: 'Calling {{unit}}',
  timeLeft: 'Call ends in {{time}}',
  video: 'Live video of the visitor',
  picture: { connecting: 'Connecting…', live: 'Live', unavailable: 'No video' },
  showWholePicture: 'Show the whole picture',
  fillScreen: 'Fill the screen',
  answer: 'Answer audio',
  decline: 'Decline',
  end: 'End call',
  mute: 'Mute',
  unmute: 'Unmute',
  door: { closed: 'Open door', opening: 'Opening…', opened: 'Opened' },
  notes: {
    mediaFailed: 'Video and sound can’t connect. You can still open the door.',
    noCamera: 'The intercom’s camera isn’t working. You can still talk and open the door.',
    microphoneRefused:
      'The visitor can’t hear you. Allow the microphone in your phone’s settings. You can still listen and open the door.',
  },
  endings: {
    missed: { title: 'Missed call', message: 'The call from {{panel}} is in Activity.' },
    answeredElsewhere: {
      title: 'Answered on another device',
      message: 'Someone in your unit took the call from {{panel}}.',
    },
    doorOpened: { title: '{{door}} opened', message: 'Your visitor can come in.' },
    ended: { title: 'Call ended', message: 'The call from {{panel}} is in Activity.' },
  },
} as const;
