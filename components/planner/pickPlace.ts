import { router } from 'expo-router';

export const pickPlace = (field: 'start' | 'destination' | 'via') =>
  router.navigate({ pathname: '/pick', params: { field } });
