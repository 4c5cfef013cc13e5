export const SILENCE = require('../../../assets/sounds/silence.wav');

export const AUDIO_PACKS = {
  'drill-sergeant': {
    countdown: require('../../../assets/sounds/drill-sergeant/countdown.wav'),
    start: require('../../../assets/sounds/drill-sergeant/start.wav'),
    rest: require('../../../assets/sounds/drill-sergeant/rest.wav'),
    finish: require('../../../assets/sounds/drill-sergeant/finish.wav'),
  },
  cheerleader: {
    countdown: require('../../../assets/sounds/cheerleader/countdown.wav'),
    start: require('../../../assets/sounds/cheerleader/start.wav'),
    rest: require('../../../assets/sounds/cheerleader/rest.wav'),
    finish: require('../../../assets/sounds/cheerleader/finish.wav'),
  },
  'calm-coach': {
    countdown: require('../../../assets/sounds/calm-coach/countdown.wav'),
    start: require('../../../assets/sounds/calm-coach/start.wav'),
    rest: require('../../../assets/sounds/calm-coach/rest.wav'),
    finish: require('../../../assets/sounds/calm-coach/finish.wav'),
  },
  'boxing-trainer': {
    countdown: require('../../../assets/sounds/boxing-trainer/countdown.wav'),
    start: require('../../../assets/sounds/boxing-trainer/start.wav'),
    rest: require('../../../assets/sounds/boxing-trainer/rest.wav'),
    finish: require('../../../assets/sounds/boxing-trainer/finish.wav'),
  },
  yogi: {
    countdown: require('../../../assets/sounds/yogi/countdown.wav'),
    start: require('../../../assets/sounds/yogi/start.wav'),
    rest: require('../../../assets/sounds/yogi/rest.wav'),
    finish: require('../../../assets/sounds/yogi/finish.wav'),
  },
  robot: {
    countdown: require('../../../assets/sounds/robot/countdown.wav'),
    start: require('../../../assets/sounds/robot/start.wav'),
    rest: require('../../../assets/sounds/robot/rest.wav'),
    finish: require('../../../assets/sounds/robot/finish.wav'),
  },
};
