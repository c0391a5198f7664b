import { ConnectionNotice } from '../../components/ConnectionNotice';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { useProfile } from '../../hooks/useProfile';
import { AccountLinks } from './components/AccountLinks';
import { ActivityLinks } from './components/ActivityLinks';
import { CommuteLinks } from './components/CommuteLinks';
import { GuestLinks } from './components/GuestLinks';
import { PointsCard, PointsCardSkeleton } from './components/PointsCard';
import { ProfileHeader } from './components/ProfileHeader';
import { SignInCard } from './components/SignInCard';

export function MeScreen() {
  const { profileQuery, user, isSignedIn } = useProfile();

  // Each key discards the scroll position when the user signs in or out.
  if (!isSignedIn) {
    return (
      <Screen key="guest" isOverlapped title="Me" subtitle="You are riding as a guest">
        <SignInCard />
        <GuestLinks />
      </Screen>
    );
  }

  return (
    <Screen
      key="user"
      isOverlapped
      isRefreshable
      title={user ? undefined : 'Me'}
      headerContent={user && <ProfileHeader user={user} />}
    >
      {user ? (
        <>
          <PointsCard user={user} updatedAt={profileQuery.dataUpdatedAt} />
          <ConnectionNotice query={profileQuery} />
        </>
      ) : (
        <QueryPlaceholder query={profileQuery} skeleton={<PointsCardSkeleton />} />
      )}
      <CommuteLinks user={user} />
      <ActivityLinks />
      <AccountLinks isAdmin={user?.role === 'admin'} />
    </Screen>
  );
}
