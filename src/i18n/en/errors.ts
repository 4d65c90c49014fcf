export const errors = {
  codes: {
    unknown: 'Something went wrong. Try again.',
    network: 'Could not connect. Check your internet and try again.',
    timeout: 'This is taking too long. Check your internet and try again.',
    unexpected_response:
      'The Rokad server did not answer. Check your Wi-Fi and the server address.',
    rate_limited: 'Too many tries. Wait a little and try again.',
    storage_failed:
      'Could not save on this phone. Free some space and try again.',
    draft_read_only:
      'This expense is already being sent. You can change it once it has arrived.',
    photo_file_missing:
      'A bill photo is no longer on this phone. Add it again.',
    server_url_invalid: 'Enter an address like https://rokad.example.com',
    server_url_insecure: 'The address must start with https://',
    invalid_session: 'You were signed out. Sign in again.',
    plan_expired: 'Your plan has ended. Subscribe to do this.',
    admin_required: 'Only an admin can do this.',
    employee_required: 'Only an employee can do this.',
    member_inactive: 'Your access to this business has ended. Ask your admin.',
    not_a_member: 'You are no longer part of this business.',
    business_closing:
      'This business is being closed, so nothing can be changed.',
    invalid_code:
      'That code is wrong or has expired. Check it, or ask for a new one.',
    organization_required: 'Choose a business first.',
    invalid_receipt: 'The store could not confirm this purchase.',
    malformed_request:
      'The server did not understand this. Update Rokad and try again.',
    method_not_allowed:
      'The server did not understand this. Update Rokad and try again.',
    not_found: 'This record could not be found.',
    id_conflict:
      'This was already saved with other details. Go back and check it.',
    version_conflict: 'Someone just changed this expense. Check it again.',
    invalid_status: 'The status of this expense has changed. Check it again.',
    email_taken: 'Someone in this business already uses this e-mail address.',
    own_email_change: 'You cannot change your own e-mail address.',
    last_admin: 'The business needs at least one admin who has signed in.',
    member_has_records:
      'This person has records, so you can only deactivate them.',
    member_erased:
      "This person's data was deleted, so their records cannot be changed.",
    member_deactivated: 'This person is deactivated. Reactivate them first.',
    member_already_joined: 'This person has already joined.',
    amount_conflict: 'This amount was just corrected. Check the new amount.',
    insufficient_balance: 'This is more than the cash they have left.',
    cash_request_open:
      'You have already asked for cash. Wait for the answer, or cancel that request.',
    cash_request_closed: 'This request was already answered or cancelled.',
    site_name_taken: 'A site with this name already exists.',
    receipt_in_use: 'This purchase belongs to another business.',
    member_limit: 'A business can have at most 1,000 people.',
    site_limit: 'A business can have at most 1,000 sites.',
    photo_limit: 'This expense has reached its limit of 10 uploaded photos.',
    body_too_large: 'This is too large to send.',
    photo_too_large:
      'This photo is over 10 MB or 50 megapixels. Add another photo.',
    export_too_large: 'One file can hold 30,000 expenses. Choose fewer dates.',
    bills_too_large:
      'One download can hold 2,000 bill photos. Choose fewer dates.',
    unsupported_photo: 'This photo could not be read. Add another photo.',
    validation_error: 'Some details are not right. Check them and try again.',
    too_many_codes: 'You have asked for too many codes. Try again later.',
    too_many_attempts: 'That code was tried 5 times. Ask for a new one.',
    too_many_invites:
      'The daily limit is 3 invites for one address and 200 in all. Try again tomorrow.',
    internal_error: 'Something went wrong on our side. Try again.',
    service_unavailable:
      'The server is not available right now. Try again in a moment.',
    email_unavailable: 'The e-mail could not be sent. Try again in a moment.',
  },
  fields: {
    unknown: 'Check this and try again',
    missing: 'Fill in the missing detail',
    string_too_short: 'This text is too short',
    string_too_long: 'This text is too long',
    greater_than: 'This amount is too small',
    greater_than_equal: 'This amount is too small',
    less_than_equal: 'This amount is too large',
    invalid_amount: 'Check the amount',
    invalid_text: 'Remove the unusual characters from the text',
    invalid_date: 'Choose a date from the year 2000 onwards',
    date_in_future: 'The date cannot be in the future',
    invalid_range: 'The end date cannot be before the start date',
    invalid_cursor: 'This list has changed. Pull down to refresh it',
    invalid_photo: 'This photo is damaged. Add another photo',
    unknown_photo: 'A bill photo did not arrive. Add it again',
    unknown_site: 'This site no longer exists. Choose another',
    not_an_employee: 'Only employees can hold cash',
    amount_unchanged: 'Enter an amount that differs from the current one',
    business_name_mismatch: 'Type the business name exactly as shown',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved expenses are safe.',
    action: 'Open Rokad again',
  },
};
