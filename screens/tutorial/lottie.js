import LottieView from 'lottie-react-native';

export const useLottieView = () => LottieView;
