import AsyncStorage from '@react-native-async-storage/async-storage';

/** Makes the AsyncStorage method `methodName` reject until `runAction` has finished. */
export function runWithFullStorage(methodName, runAction) {
  const rejectWrite = () => Promise.reject(new Error('database or disk is full'));
  return AsyncStorage[methodName].withImplementation(rejectWrite, runAction);
}
