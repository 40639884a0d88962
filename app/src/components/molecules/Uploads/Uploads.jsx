import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon from "../../atoms/Icon/Icon";
import Meter from "../../atoms/Meter/Meter";
import RoundButton from "../../atoms/RoundButton/RoundButton";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import LeaveGuard from "../LeaveGuard/LeaveGuard";
import Section from "../Section/Section";
import SectionCard from "../SectionCard/SectionCard";
import { styles } from "./styles";

// A file that is too large, or of the wrong kind, would only be refused again.
const mayPass = (error) => error && ![413, 415].includes(error.status);

const UploadRow = ({ upload: { asset, progress, error, retry, remove } }) => {
    const { t } = useTranslation();
    const status = progress
        ? t("editors.uploads.sending", { percent: Math.round(progress * 100) })
        : t("editors.uploads.waiting");
    return (
        <Row gap={0} style={styles.row}>
            <View style={styles.thumbnail}>
                <Icon name="image-outline" tone="muted" />
                <Image source={asset.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            </View>
            <Stack gap={4} fill>
                {error ? (
                    <Text variant="caption" tone="danger" role="alert">
                        {error.message}
                    </Text>
                ) : (
                    <>
                        <Text variant="caption">{status}</Text>
                        <Meter value={progress} label={status} />
                    </>
                )}
            </Stack>
            {mayPass(error) && (
                <RoundButton
                    on="card"
                    tone="action"
                    icon="refresh"
                    label={t("common.retry")}
                    onPress={retry}
                />
            )}
            <RoundButton
                on="card"
                tone="muted"
                icon="close"
                label={t("editors.uploads.remove")}
                onPress={remove}
            />
        </Row>
    );
};

// Shows the `uploads` of usePhotoUploads, and asks before leaving the screen drops them.
const Uploads = ({ uploads }) => {
    const { t } = useTranslation();
    const worthRetrying = uploads.filter(({ error }) => mayPass(error));
    if (uploads.length === 0) return null;
    return (
        <Section
            title={t(
                uploads.every(({ error }) => error)
                    ? "editors.uploads.failed"
                    : "editors.uploads.title",
            )}
            action={
                worthRetrying.length > 1 && {
                    title: t("editors.uploads.retryAll"),
                    onPress: () => worthRetrying.forEach(({ retry }) => retry()),
                }
            }
        >
            <SectionCard>
                {uploads.map((upload) => (
                    <UploadRow key={upload.key} upload={upload} />
                ))}
            </SectionCard>
            <LeaveGuard
                when={uploads.some(({ error }) => !error || error.isOffline)}
                icon="cloud-upload-outline"
                title={t("editors.photos.leaveTitle")}
                message={t("editors.photos.leaveMessage")}
                cancelTitle={t("editors.photos.stay")}
                confirmTitle={t("editors.photos.leave")}
            />
        </Section>
    );
};

export default Uploads;
