import { useNavigation } from "@react-navigation/native";
import { profileSchema } from "@soraseki/domain/schemas/accounts.js";
import * as Haptics from "expo-haptics";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useEditProfile } from "../../../queries/account";
import { useUser } from "../../../stores/session";

const phoneSchema = profileSchema.pick({ phone: true });

// Refusals that another time would get round.
const ABOUT_THE_TIME = ["slotTaken", "slotGone", "notOnSale", "tooSoon"];

export const useReview = ({ slotId, partySize, course, coupon, note }, book) => {
    const navigation = useNavigation();
    const editProfile = useEditProfile();
    const asksForPhone = !useUser()?.phone;

    const { control, submit, busy, error } = useSchemaForm(phoneSchema, {
        defaultValues: { phone: "" },
        onSubmit: async ({ phone }) => {
            if (asksForPhone && phone) await editProfile.mutateAsync({ phone });
            const booking = await book.mutateAsync({
                slotId,
                partySize,
                courseId: course?.id,
                couponId: coupon?.id,
                note,
            });
            Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
            navigation.replace("Confirmation", { bookingId: booking.id });
        },
    });

    const isAboutTime = ABOUT_THE_TIME.includes(error?.code);
    const isTimeLost = isAboutTime && book.variables.slotId === slotId;
    // Signing in again, or moving to another time, has dealt with these.
    const isDealtWith = error?.status === 401 || (isAboutTime && !isTimeLost);
    return { control, submit, busy, asksForPhone, isTimeLost, error: isDealtWith ? null : error };
};
