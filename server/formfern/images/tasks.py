from celery import shared_task

from formfern.images.storage import delete_expired_files


@shared_task
def delete_expired_images() -> None:
    delete_expired_files()
