import BookingFacts from "../BookingFacts/BookingFacts";
import BookingLinks from "../BookingLinks/BookingLinks";
import BookingStanding from "../BookingStanding/BookingStanding";
import BookingTicket from "../BookingTicket/BookingTicket";

// All that a diner is told of a booking that they have made.
const BookingOverview = ({ booking, now, onCall }) => (
    <>
        <BookingTicket booking={booking} />
        <BookingStanding booking={booking} now={now} />
        <BookingFacts booking={booking} withoutTime />
        <BookingLinks booking={booking} now={now} onCall={onCall} />
    </>
);

export default BookingOverview;
