from celery import shared_task

from schedule.notices import notify_merged_updates


@shared_task
def send_merged_updates() -> None:
    notify_merged_updates()
